import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, size, space} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
    title: string;
    subtitle?: string;
    /** Shown on the right. */
    value?: string;
    icon?: IconName;
    /** Of the title and the icon. */
    color?: ColorName;
    /** In place of the icon. */
    leading?: ReactNode;
    /** In place of the chevron, which a row that leads somewhere has. Null for neither. */
    trailing?: ReactNode;
    /** Under the subtitle. */
    children?: ReactNode;
    onPress?(): void;
}

export function Row(props: RowProps): ReactElement {
    const {title, subtitle, value, icon, color, leading, trailing, children, onPress, ...rest} = props;
    const row = (
        <ListItem bottomDivider pad={0} containerStyle={styles.row}>
            <View style={styles.cells}>
                {leading}
                {icon && (
                    <View style={styles.icon}>
                        <Icon name={icon} size={20} color={color} />
                    </View>
                )}
                <View style={styles.content}>
                    <Text color={color}>{title}</Text>
                    {!!subtitle && (
                        <Text variant="detail" color="muted">
                            {subtitle}
                        </Text>
                    )}
                    {children}
                </View>
                {!!value && (
                    <Text color="muted" style={styles.value}>
                        {value}
                    </Text>
                )}
                {trailing === undefined && onPress ? <Icon name="chevron-right" size={14} color="outline" /> : trailing}
            </View>
        </ListItem>
    );
    return onPress ? (
        <Touchable onPress={onPress} {...rest}>
            {row}
        </Touchable>
    ) : (
        row
    );
}

const styles = StyleSheet.create({
    row: {minHeight: size.row, paddingVertical: space.sm, paddingHorizontal: space.lg},
    cells: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md},
    icon: {width: 28, alignItems: 'center'},
    content: {flex: 1, gap: 2},
    value: {maxWidth: '45%', textAlign: 'right'},
});
