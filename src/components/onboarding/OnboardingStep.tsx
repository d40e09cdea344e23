import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Txt } from '../Txt';

const STEP_COUNT = 2;

interface OnboardingStepProps {
  /** From 1. */
  step: number;
  icon: IconName;
  title: string;
  text: string;
  onBack?(): void;
  /** Stays at the bottom while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step. Unlike a Screen, it has nowhere to go back to at first. */
export const OnboardingStep = ({
  step,
  icon,
  title,
  text,
  onBack,
  footer,
  children,
}: OnboardingStepProps) => (
  <View className="flex-1 bg-page">
    <SafeAreaView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View className="w-full max-w-xl gap-3 self-center px-4 pb-6">
            <View className="min-h-14 flex-row items-center gap-3">
              {onBack && (
                <IconButton icon="arrow-left" label="Back" onPress={onBack} />
              )}
              <View className="flex-1">
                <ProgressBar label="Set-up" progress={step / STEP_COUNT} />
              </View>
              <Txt variant="label">
                Step {step} of {STEP_COUNT}
              </Txt>
            </View>
            <View className="flex-row items-center gap-3">
              <View className="size-12 items-center justify-center rounded-xl bg-card">
                <Icon name={icon} size={28} color="accent" />
              </View>
              <Txt
                variant="title"
                role="heading"
                aria-level={1}
                className="flex-1"
              >
                {title}
              </Txt>
            </View>
            <Txt tone="muted" className="pb-2">
              {text}
            </Txt>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <View className="w-full max-w-xl gap-3 self-center px-4 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  </View>
);
