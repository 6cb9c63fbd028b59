import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

import { AppText } from './app-text';
import { Button, IconButton } from './button';
import { FixedArea } from './font-scale';
import { layout } from './layout';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** How the screen is left: a back arrow, a cross on a form, or a trailing Done. */
  exit?: 'back' | 'close' | 'done';
}

/** A screen's top bar. `children` are its trailing actions. */
export function ScreenHeader({ title, exit = 'back', children }: ScreenHeaderProps) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();

  return (
    <FixedArea>
      <View style={[layout.row, styles.header]}>
        {exit === 'back' && (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />
        )}
        {exit === 'close' && <IconButton icon="x" label={t('common.close')} onPress={goBack} />}
        <View style={[layout.fill, exit === 'done' && styles.leadingTitle]}>
          {title && (
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
          )}
        </View>
        {children}
        {exit === 'done' && <Button variant="text" label={t('common.done')} onPress={goBack} />}
      </View>
    </FixedArea>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  leadingTitle: { paddingLeft: spacing.md },
});
