import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Divider, layout, Row, useSurfaceStyles } from './layout';
import { Touchable, type TouchableProps } from './touchable';

/** A card whose children are separated by hairlines. */
export function GroupedList({ children, ...viewProps }: ViewProps) {
  const surfaces = useSurfaceStyles();
  return (
    <View style={[surfaces.card, styles.list]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface ListItemProps extends PropsWithChildren {
  title: string;
  /** Truncates the title after this many lines. */
  titleLineCount?: number;
  description?: string;
}

/** A row of a list. `children` sit at its trailing edge, or below the text if they do not fit. */
export function ListItem({ title, titleLineCount, description, children }: ListItemProps) {
  return (
    <Row style={styles.item}>
      <View style={styles.itemText}>
        <AppText variant="row" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      {children}
    </Row>
  );
}

/** A row that opens another screen or a sheet. */
export function ListLink({
  onPress,
  ...itemProps
}: ListItemProps & Pick<TouchableProps, 'onPress'>) {
  return (
    <Touchable style={[layout.row, styles.link]} onPress={onPress}>
      <View style={layout.fill}>
        <ListItem {...itemProps} />
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  link: { gap: spacing.sm },
  item: { flexWrap: 'wrap', paddingVertical: 10 },
  itemText: { flexGrow: 1, flexShrink: 1, flexBasis: '47%' },
});
