import { FlatList, useWindowDimensions } from 'react-native';
import { layout } from '../../theme';
import QueryView from './QueryView';

/** A page that is the list of a `usePagedQuery`. `header` stays while it loads or fails. */
const PagedList = ({ query, header, empty, ...props }) => {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      tabIndex={0}
      data={query.error ? [] : query.data?.rows}
      keyExtractor={(row) => row.id}
      onEndReached={query.showMore}
      onEndReachedThreshold={1}
      // A list too short to scroll never reports its end.
      onContentSizeChange={(_, contentHeight) => contentHeight < height && query.showMore()}
      contentContainerStyle={layout.column}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      {...props}
    />
  );
};

export default PagedList;
