import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Txt } from '@/components/Txt';
import type { CrewMember } from '@/formats/crew';
import { groupByCraft } from '@/formats/crew';
import { formatCount } from '@/helpers/figures';

interface CrewListProps {
  crew: CrewMember[];
}

export const CrewList = ({ crew }: CrewListProps) =>
  groupByCraft(crew).map(({ craft, members }) => (
    <Card
      key={craft}
      testID={`crew-${craft}`}
      title={craft}
      aside={
        <Txt variant="label">
          {formatCount(members.length, 'person', 'people')}
        </Txt>
      }
    >
      <View>
        {members.map(({ name, detail }) => (
          <ListRow
            key={name}
            icon="account-outline"
            title={name}
            subtitle={detail}
          />
        ))}
      </View>
    </Card>
  ));
