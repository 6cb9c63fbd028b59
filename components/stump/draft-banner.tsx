import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useShowDialog } from '@/components/ui/dialog';
import { FixedArea } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { layout, Row } from '@/components/ui/layout';
import { useThemeColors } from '@/components/ui/use-theme';
import { useShowWriteError } from '@/components/ui/write-error';
import { spacing } from '@/constants/theme';
import { useDraft, useReplaceDraft } from '@/lib/data/drafts';
import type { StumpDraft } from '@/lib/forms/stump-form';
import { useLocalizer } from '@/lib/i18n/use-localizer';
import { useAppNavigation } from '@/lib/navigation/routes';

/** Offers to resume or discard the inventory's draft. It renders nothing without one. */
export function DraftBanner({ inventoryId }: { inventoryId: string }) {
  const { t } = useLocalizer();
  const colors = useThemeColors();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const showWriteError = useShowWriteError();
  const draft = useDraft(inventoryId);
  const { mutateAsync: replaceDraft } = useReplaceDraft(inventoryId);

  async function confirmAndDiscard(number: string) {
    const choice = await showDialog({
      title: t('stump.draft.discardTitle', { number }),
      message: t('stump.draft.discardMessage'),
      actions: [{ id: 'discard', label: t('common.discard'), isDestructive: true }],
    });
    if (choice === 'discard') await replaceDraft(null);
  }

  if (!draft) return null;
  return (
    <FixedArea>
      <Row style={[layout.spaceBetween, styles.banner, { backgroundColor: colors.surfaceVariant }]}>
        <View style={styles.title}>
          <DraftLabel draft={draft} />
        </View>
        <Row gap="xs" style={styles.actions}>
          <Button
            variant="text"
            isDestructive
            label={t('common.discard')}
            style={styles.action}
            onPress={() => confirmAndDiscard(draft.values.number).catch(showWriteError)}
          />
          <Button
            variant="text"
            label={t('stump.draft.resume')}
            style={styles.action}
            onPress={() =>
              navigation.navigate('StumpEditor', { inventoryId, stumpId: draft.savedStumpId })
            }
          />
        </Row>
      </Row>
    </FixedArea>
  );
}

export function DraftLabel({ draft }: { draft: StumpDraft }) {
  const { t } = useLocalizer();
  return (
    <Row style={layout.shrink}>
      <Icon name="edit-3" size={16} color="warning" />
      <AppText variant="secondary" color="warning" style={styles.label}>
        {t('stump.draft.title', { number: draft.values.number })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.page, paddingRight: spacing.md, paddingVertical: spacing.xs },
  title: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.xs },
  actions: { marginLeft: 'auto' },
  action: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, fontWeight: '600' },
});
