import { View } from 'react-native';

import type { ImportReport } from '@/actions/orbit-import';
import { describeProblem } from '@/actions/orbit-import';
import { formatNumber } from '@/helpers/figures';

import { Notice } from '../Notice';
import { Txt } from '../Txt';

const MOST_LISTED = 20;

export type ImportOutcome = { from: string } & (
  ImportReport | { error: string }
);

interface ImportResultProps {
  outcome: ImportOutcome;
}

export const ImportResult = ({ outcome }: ImportResultProps) => (
  <View testID="import-result" role="status" className="gap-2">
    {'error' in outcome ? (
      <Notice
        tone="danger"
        title={`Could not import ${outcome.from}`}
        text={`${outcome.error} Your orbits are unchanged.`}
      />
    ) : (
      <>
        <Notice
          tone={outcome.skipped.length > 0 ? 'warning' : 'accent'}
          icon={outcome.skipped.length > 0 ? 'alert-outline' : 'check'}
          title={`Imported ${outcome.from}`}
          text={outcome.summary}
        />
        {outcome.skipped.slice(0, MOST_LISTED).map((problem) => (
          <Txt key={problem.place} variant="label">
            {describeProblem(problem)}
          </Txt>
        ))}
        {outcome.skipped.length > MOST_LISTED && (
          <Txt variant="label">
            And {formatNumber(outcome.skipped.length - MOST_LISTED)} more.
          </Txt>
        )}
      </>
    )}
  </View>
);
