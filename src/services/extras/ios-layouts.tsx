// A 'widget' function is compiled to text and run by the extension. It can use its arguments and
// @expo/ui under their own names, but nothing else of this file, and no spread.
import { Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityComponent, WidgetEnvironment } from 'expo-widgets';

import type { Countdown } from '@/helpers/summary/countdowns';
import type { WidgetCard } from '@/helpers/summary/widget-cards';

export const cardLayout = (
  card: WidgetCard,
  environment: WidgetEnvironment,
) => {
  'widget';
  // The gallery's placeholder comes with no props.
  if (!card?.colors)
    return (
      <Text modifiers={[containerBackground('clear', 'widget')]}>
        Open the app to begin
      </Text>
    );
  const colors = card.colors;
  const isTiny = environment.widgetFamily === 'accessoryRectangular';
  const line = (text: string, color: string, size: number, lines: number) =>
    text ? (
      <Text
        modifiers={[
          font({ size, weight: lines === 1 ? 'semibold' : 'regular' }),
          foregroundStyle(color),
          lineLimit(isTiny ? 1 : lines),
          minimumScaleFactor(0.7),
        ]}
      >
        {text}
      </Text>
    ) : null;
  return (
    <VStack
      alignment="leading"
      spacing={isTiny ? 0 : 3}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' }),
        containerBackground(colors.card, 'widget'),
        widgetURL(card.url),
      ]}
    >
      {line(card.heading, colors.accent, 14, 1)}
      {line(card.figure, colors.ink, isTiny ? 17 : 26, 1)}
      {line(isTiny && card.warning ? '' : card.detail, colors.ink, 13, 2)}
      {line(card.warning, colors.warning, 12, 2)}
      {line(
        environment.widgetFamily === 'systemMedium' ? card.footer : '',
        colors.muted,
        12,
        2,
      )}
    </VStack>
  );
};

export const countdownLayout: LiveActivityComponent<Countdown> = (
  countdown,
  environment,
) => {
  'widget';
  const colors = countdown.colors;
  const isTicking = countdown.isTicking && !environment.isStale;
  const status =
    countdown.isTicking && !isTicking ? 'Awaiting news' : countdown.status;
  const clock = (size: number, maxWidth: number) => {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      foregroundStyle(colors.accent),
      lineLimit(1),
      minimumScaleFactor(0.5),
      frame({ maxWidth, alignment: 'leading' }),
    ];
    return isTicking ? (
      <Text
        countsDown
        timerInterval={{
          lower: new Date(countdown.fromMs),
          upper: new Date(countdown.launchMs),
        }}
        modifiers={modifiers}
      />
    ) : (
      <Text modifiers={modifiers}>{status}</Text>
    );
  };
  const icon = <Image systemName="timer" color={colors.accent} />;
  const body = (inset: number) => (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[padding({ all: inset }), activityBackgroundTint(colors.card)]}
    >
      <Text
        modifiers={[
          font({ size: 15, weight: 'semibold' }),
          foregroundStyle(colors.ink),
          lineLimit(1),
        ]}
      >
        {countdown.title}
      </Text>
      {clock(32, 1000)}
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.muted)]}>
        {isTicking ? status + ' · ' + countdown.detail : countdown.detail}
      </Text>
    </VStack>
  );
  return {
    banner: body(16),
    expandedBottom: body(4),
    compactLeading: icon,
    compactTrailing: clock(14, 64),
    minimal: icon,
  };
};
