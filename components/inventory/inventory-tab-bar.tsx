import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FixedArea } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { ToastOutlet } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { createStyleHook } from '@/components/ui/use-theme';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/lib/i18n/use-localizer';

const TABS = [
  { routeName: 'List', icon: 'list', labelKey: 'inventory.tabs.list' },
  { routeName: 'Map', icon: 'map', labelKey: 'inventory.tabs.map' },
  { routeName: 'Gallery', icon: 'image', labelKey: 'inventory.tabs.gallery' },
] as const;

interface InventoryTabBarProps extends BottomTabBarProps {
  onAddStump: () => void;
}

/** The Add stump button above the List, Map and Gallery tabs. */
export function InventoryTabBar({ state, navigation, insets, onAddStump }: InventoryTabBarProps) {
  const { t } = useLocalizer();
  const styles = useStyles();

  return (
    <FixedArea>
      <View>
        <ToastOutlet />
        <Button
          icon="plus"
          label={t('inventory.addStump')}
          style={styles.addButton}
          onPress={onAddStump}
        />
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {TABS.map(({ routeName, icon, labelKey }) => {
            const isSelected = state.routeNames[state.index] === routeName;
            const color = isSelected ? 'primary' : 'onSurfaceVariant';
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => navigation.navigate(routeName)}
              >
                <View
                  style={[
                    layout.centered,
                    styles.indicator,
                    isSelected && styles.selectedIndicator,
                  ]}
                >
                  <Icon name={icon} color={color} />
                </View>
                <AppText variant="footnote" color={color} style={styles.label}>
                  {t(labelKey)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </FixedArea>
  );
}

const useStyles = createStyleHook((colors) => ({
  addButton: { marginHorizontal: spacing.page, marginTop: spacing.sm, marginBottom: spacing.md },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  indicator: { width: 56, height: 28, borderRadius: 14, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  label: { fontWeight: '600' },
}));
