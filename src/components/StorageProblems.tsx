import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  reportStorageProblem,
  useStorageHealthStore,
} from '@/stores/storage-health.store';

import { Notice } from './Notice';

/** A failed read or save stays on screen until it is tapped or mended. */
export const StorageProblems = () => {
  const problems = useStorageHealthStore((health) => health.problems);
  const insets = useSafeAreaInsets();
  return (
    <View
      role="alert"
      className="absolute inset-x-4 gap-2"
      style={{ bottom: insets.bottom + 72 }}
    >
      {Object.entries(problems).map(([key, text]) => (
        <Notice
          key={key}
          tone="danger"
          text={text}
          onPress={() => reportStorageProblem(key, null)}
        />
      ))}
    </View>
  );
};
