import { View } from 'react-native';

import type { Grade } from '@/astro/disc/quality';
import { GRADES } from '@/astro/disc/quality';
import type { Shot } from '@/astro/disc/shot';
import { GRADE_NAMES, qualityReasons } from '@/helpers/quality-text';

import { Card } from '../Card';
import { Txt } from '../Txt';

interface GradeBarsProps {
  grade: Grade;
}

const GradeBars = ({ grade }: GradeBarsProps) => (
  <View className="items-end gap-1">
    <View className="flex-row gap-1">
      {GRADES.map((step, at) => (
        <View
          key={step}
          className={`h-1.5 w-3 rounded-full ${at <= GRADES.indexOf(grade) ? 'bg-accent' : 'bg-line'}`}
        />
      ))}
    </View>
    <Txt variant="caption">{GRADE_NAMES[grade]}</Txt>
  </View>
);

interface QualityCardProps {
  shot: Shot;
}

export const QualityCard = ({ shot }: QualityCardProps) => {
  const { grade } = shot.quality;
  return (
    <Card
      title="Quality"
      testID="transit-quality"
      aside={
        <Txt variant="value" tone={grade ? 'accent' : 'muted'}>
          {grade ? GRADE_NAMES[grade] : 'No transit here'}
        </Txt>
      }
    >
      {qualityReasons(shot).map((reason) => (
        <View
          key={reason.title}
          accessible
          className="flex-row items-center gap-3"
        >
          <View className="flex-1">
            <Txt variant="label">{reason.title}</Txt>
            <Txt variant="label" tone="ink">
              {reason.text}
            </Txt>
          </View>
          <GradeBars grade={reason.grade} />
        </View>
      ))}
    </Card>
  );
};
