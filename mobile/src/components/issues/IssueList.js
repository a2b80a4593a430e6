import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { issueListQuery, propertyChoicesQuery } from '../../queries/issues';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { usePagedQuery } from '../../store/usePagedQuery';
import { space } from '../../theme';
import ActionButton from '../common/ActionButton';
import ChipRow from '../common/ChipRow';
import Dropdown from '../common/Dropdown';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';
import PagedList from '../common/PagedList';
import { priorityOptions, propertyOptions, statusOptions } from './choices';
import FieldPair from './FieldPair';
import IssueRow from './IssueRow';

const PAGE_SIZE = 15;
const OPEN_ISSUES = { propertyId: null, status: 'unresolved', priority: null };

/** The issues of `property`, or without one those of the whole workspace. */
const IssueList = ({ property }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspaceId = useAccount().workspace.id;
  const [filter, setFilter] = useState(OPEN_ISSUES);
  const { data: properties } = useLocalQuery(propertyChoicesQuery, { workspaceId });
  // The chosen property may have been deleted since.
  const propertyId = (property ?? properties?.find(({ id }) => id === filter.propertyId))?.id;
  const query = usePagedQuery(issueListQuery, { ...filter, workspaceId, propertyId }, PAGE_SIZE);

  const control = (name) => ({
    value: filter[name],
    onChange: (value) => setFilter({ ...filter, [name]: value }),
  });
  const all = { value: null, label: t('common.all') };
  const header = (
    <View style={styles.filters}>
      <FieldPair>
        {!property && (
          <Dropdown
            label={t('common.screen.Property')}
            options={[all, ...propertyOptions(properties ?? [])]}
            {...control('propertyId')}
          />
        )}

        <Dropdown
          label={t('issues.status')}
          options={[
            { value: 'unresolved', label: t('issues.unresolved') },
            ...statusOptions(),
            { ...all, value: 'all' },
          ]}
          {...control('status')}
        />
      </FieldPair>
      <ChipRow
        label={t('issues.priority')}
        options={[all, ...priorityOptions()]}
        {...control('priority')}
      />
    </View>
  );

  const narrowed = filter.priority || filter.status !== OPEN_ISSUES.status;
  const empty = narrowed ? (
    <EmptyState icon="funnel-outline" title={t('issues.noneMatch')}>
      <ActionButton
        variant="outline"
        title={t('issues.clearFilters')}
        onPress={() => setFilter(OPEN_ISSUES)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="checkmark-circle-outline"
      title={t('issues.noneOpen')}
      message={t('issues.noneOpenHint')}
    />
  );

  const canReport = property ? !property.deletedAt : properties?.length > 0;
  const footer = canReport && (
    <ActionButton
      icon="add"
      title={t('issues.report')}
      onPress={() => navigation.navigate('IssueEdit', propertyId && { propertyId })}
    />
  );
  return (
    <Page scroll={false} footer={footer}>
      <PagedList
        {...{ query, header, empty }}
        renderItem={({ item }) => <IssueRow issue={item} showProperty={!property} />}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  filters: { gap: space.xs, marginBottom: space.xs },
});

export default IssueList;
