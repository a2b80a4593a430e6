import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { layout } from '../../theme';
import QueryView from './QueryView';

/** A page that is the list of a `usePagedQuery`. `header` stays while it loads or fails. */
const PagedList = ({ query, header, empty, ...props }) => {
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  // In a browser a covered list has no height, which passes for its end.
  const covered = useRef(false);
  const showMore = () => !covered.current && query.showMore();

  // A list too short to scroll never reports its end.
  const fillWindow = (_, contentHeight) => {
    covered.current = contentHeight === 0 && !navigation.isFocused();
    if (contentHeight < height) showMore();
  };
  return (
    <FlatList
      tabIndex={0}
      data={query.error ? [] : query.data?.rows}
      keyExtractor={(row) => row.id}
      onEndReached={showMore}
      onEndReachedThreshold={1}
      onContentSizeChange={fillWindow}
      contentContainerStyle={layout.column}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      {...props}
    />
  );
};

export default PagedList;
