import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {size} from '../styles/theme';
import {Icon, type IconName} from './Icon';

/** The placeholder lies under the photo, so it also shows while that loads or when it fails. */
export function ItemPhoto({url, icon = 'utensils'}: {url: string | null; icon?: IconName}): ReactElement {
    return (
        <View aria-hidden style={useStyles().frame}>
            <Icon name={icon} size={22} color="outline" />
            {!!url && <Image key={url} source={{uri: url}} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    frame: {
        width: size.row,
        height: size.row,
        borderRadius: size.radius,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.fill,
    },
}));
