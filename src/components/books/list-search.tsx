import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/search-field';
import { Space } from '@/constants/theme';

/** A search field that stays in place above a list of cards. */
export function ListSearch(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.search}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: Space.lg, paddingBottom: Space.md },
});
