import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Block } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SearchInput } from '../../../ui/SearchInput';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import {
  listSenderGroups,
  removeCustomSender,
  setIssuerHeadersAllowed,
  type SenderGroup,
} from '../senderAllowlist';
import { AddSenderSheet } from './AddSenderSheet';
import { BillerSendersRow } from './BillerSendersRow';

function matchesSearch({ name, headers }: SenderGroup, searchText: string): boolean {
  return [name, ...headers].join(' ').toLowerCase().includes(searchText.trim().toLowerCase());
}

function SenderGroupRow({ name, headers, isAllowed, isCustom }: SenderGroup) {
  const setAllowed = useAction(setIssuerHeadersAllowed);
  const remove = useAction(removeCustomSender);
  if (isCustom) {
    return (
      <Row
        title={name}
        subtitle="Added by you"
        action={
          <IconButton icon="close" label={`Remove ${name}`} onPress={() => remove.run(name)} />
        }
      />
    );
  }
  return (
    <SwitchRow
      label={name}
      description={headers.join(', ')}
      value={isAllowed}
      onChange={(value) => setAllowed.run({ headers, isAllowed: value })}
    />
  );
}

export function SenderAllowlistScreen() {
  const groupsQuery = useDatabaseQuery(listSenderGroups);
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = { label: 'Add sender', onPress: () => setIsSheetOpen(true) };
  return (
    <Screen
      title="SMS senders"
      isScrollable={false}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <Block gap="sm">
        <Text variant="detail" tone="muted">
          Only these are read, never a phone number.
        </Text>
        <SearchInput label="Search banks and senders" value={searchText} onChange={setSearchText} />
      </Block>
      <QueryResult query={groupsQuery}>
        {(groups) => (
          <FlashList
            data={groups.filter((group) => matchesSearch(group, searchText))}
            keyExtractor={({ headers }) => headers.join()}
            renderItem={({ item }) => <SenderGroupRow {...item} />}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={searchText ? null : <BillerSendersRow />}
            ListEmptyComponent={
              <EmptyState icon="magnify" message="No sender matches." action={addAction} />
            }
          />
        )}
      </QueryResult>
      <AddSenderSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
