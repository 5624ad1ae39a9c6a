import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { t } from '@/lib/i18n';
import { space, themed } from '@/lib/theme';

interface NewTaskButtonProps {
  aircraftId?: string;
}

/** Floats where the thumb of the hand that holds the phone finds it. */
export const NewTaskButton = memo(function NewTaskButton({ aircraftId }: NewTaskButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <IconButton
      filled
      icon="add"
      label={t('tasks.new')}
      onPress={() => router.navigate(aircraftId ? `/tasks/new?aircraftId=${aircraftId}` : '/tasks/new')}
      style={styles.button}
    />
  );
});

const useStyles = themed((colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      end: space.lg,
      bottom: space.md,
      width: 60,
      height: 60,
      boxShadow: colors.shadow,
    },
  }),
);
