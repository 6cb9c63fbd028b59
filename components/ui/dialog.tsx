import { randomUUID } from 'expo-crypto';
import {
  createContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRequiredContext } from '@/lib/hooks/use-required-context';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { AppText } from './app-text';
import { Button } from './button';
import { Column, useSurfaceStyles } from './layout';
import { Overlay } from './overlay';

interface DialogRequest<ActionId extends string> {
  title: string;
  message: string;
  details?: ReactNode;
  /** The first is the main action. A button that dismisses the dialog follows them. */
  actions?: { id: ActionId; label: string; isDestructive?: boolean }[];
  dismissLabel?: string;
  /** Closes the dialog with its value, unless the user has closed it first. */
  automaticChoice?: Promise<ActionId | null>;
}

/** Resolves with the id of the chosen action, or with null when the dialog is dismissed. */
type ShowDialog = <ActionId extends string>(
  request: DialogRequest<ActionId>,
) => Promise<ActionId | null>;

interface DialogProps<ActionId extends string> extends DialogRequest<ActionId> {
  onClose: (actionId: ActionId | null) => void;
}

const ShowDialogContext = createContext<ShowDialog | null>(null);

export function DialogProvider({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<ReactElement | null>(null);

  const dismissCurrentRef = useRef<(() => void) | null>(null);

  function showDialog<ActionId extends string>(request: DialogRequest<ActionId>) {
    dismissCurrentRef.current?.();
    return new Promise<ActionId | null>((resolve) => {
      const key = randomUUID();
      function closeDialog(actionId: ActionId | null) {
        setDialog((current) => (current?.key === key ? null : current));
        resolve(actionId);
      }
      dismissCurrentRef.current = () => closeDialog(null);
      setDialog(<Dialog key={key} {...request} onClose={closeDialog} />);
      void request.automaticChoice?.then(closeDialog);
    });
  }

  return (
    <ShowDialogContext value={showDialog}>
      {children}
      {dialog}
    </ShowDialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext);
}

function Dialog<ActionId extends string>({
  title,
  message,
  details,
  actions = [],
  dismissLabel,
  onClose,
}: DialogProps<ActionId>) {
  const { t } = useLocalizer();
  const surfaces = useSurfaceStyles();
  const dismissDialog = () => onClose(null);

  return (
    <Overlay label={title} onDismiss={dismissDialog}>
      <View style={styles.container}>
        <ScrollView style={[surfaces.card, styles.card]} contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
          {details}
          <Column style={styles.actions}>
            {actions.map(({ id, label, isDestructive }, index) => (
              <Button
                key={id}
                label={label}
                variant={index === 0 ? 'filled' : 'outlined'}
                isDestructive={isDestructive}
                onPress={() => onClose(id)}
              />
            ))}
            <Button
              variant="outlined"
              label={dismissLabel ?? t(actions.length > 0 ? 'common.cancel' : 'common.close')}
              onPress={dismissDialog}
            />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.page,
    pointerEvents: 'box-none',
  },
  card: { flexGrow: 0, width: '100%', maxWidth: 350, maxHeight: '85%' },
  content: { padding: spacing.page, gap: spacing.sm },
  actions: { marginTop: spacing.md },
});
