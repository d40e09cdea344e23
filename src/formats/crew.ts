// People in space, as Open Notify, corquaid and Launch Library list them.
import { z } from 'zod';

import { distinctBy, ifUsable, readJson, readRows, words } from './feed-json';

const MAX_PEOPLE = 200;

export const crewMemberSchema = z.object({
  name: words(),
  craft: words(),
  /** Role and agency, where the source gives them. */
  detail: ifUsable(words()),
});

export type CrewMember = z.infer<typeof crewMemberSchema>;

const listedPerson = z.object({
  name: words(),
  craft: ifUsable(words()),
  /** The ferry, not the station. */
  spacecraft: ifUsable(words()),
  iss: ifUsable(z.boolean()),
  position: ifUsable(words()),
  agency: ifUsable(
    z.union([
      words(),
      z.object({ abbrev: words() }).transform(({ abbrev }) => abbrev),
    ]),
  ),
  type: ifUsable(z.object({ name: z.string() })),
  in_space: ifUsable(z.boolean()),
});

type ListedPerson = z.infer<typeof listedPerson>;

const craftOf = ({ craft, iss, spacecraft }: ListedPerson): string => {
  const name = craft ?? (iss ? 'ISS' : spacecraft) ?? 'Craft not given';
  if (/^(iss|international space station)$/i.test(name)) return 'ISS';
  return /^(tiangong|shenzhou)/i.test(name) ? 'Tiangong' : name;
};

// A name alone proves nothing: launches have one too.
const isInSpace = (person: ListedPerson): boolean =>
  person.type?.name !== 'Non-Human' &&
  (person.in_space ?? Boolean(person.craft ?? person.spacecraft ?? person.iss));

/** Throws a sentence if the text lists nobody. */
export const readCrew = (text: string): CrewMember[] => {
  const json = readJson(text);
  const { rows } = readRows(json, {
    what: 'people in space',
    key: 'results' in Object(json) ? 'results' : 'people',
    row: listedPerson.refine(isInSpace),
  });
  const members = rows.map((person) => ({
    name: person.name,
    craft: craftOf(person),
    detail:
      [person.position, person.agency].filter(Boolean).join(' · ') || undefined,
  }));
  return distinctBy(members, ({ name, craft }) => `${craft}\n${name}`).slice(
    0,
    MAX_PEOPLE,
  );
};

const STATIONS = ['ISS', 'Tiangong'];

/** The two stations first, then any other craft in the order listed. */
export const groupByCraft = (
  crew: CrewMember[],
): { craft: string; members: CrewMember[] }[] =>
  [...new Set([...STATIONS, ...crew.map(({ craft }) => craft)])]
    .map((craft) => ({
      craft,
      members: crew.filter((member) => member.craft === craft),
    }))
    .filter(({ members }) => members.length > 0);
