import {StyleSheet, View} from 'react-native';

import {space} from '@recado/theme';

/** Keeps about two screens of rows mounted, so long lists feel like short ones. */
export const LIST_WINDOW = {initialNumToRender: 10, windowSize: 3};

export function RowGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: {height: space.s},
});
