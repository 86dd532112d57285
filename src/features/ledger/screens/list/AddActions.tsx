import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../../hooks/navigation';
import { Button } from '../../../../ui/Button';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/Row';
import { Sheet } from '../../../../ui/Sheet';
import { SPACING } from '../../../../ui/theme/tokens';

/** The header's Add button, and a sheet of the other ways to add transactions. */
export function AddActions() {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openRoute(name: 'PasteMessage' | 'Import') {
    setIsSheetOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton
        icon="file-import-outline"
        label="Paste or import"
        onPress={() => setIsSheetOpen(true)}
      />
      <View style={styles.addButton}>
        <Button
          label="Add"
          accessibilityLabel="Add transaction"
          onPress={() => navigation.navigate('AddTransaction')}
        />
      </View>
      <Sheet title="Paste or import" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Row
          icon="content-paste"
          title="Paste a message"
          subtitle="A bank alert from a chat or an email"
          onPress={() => openRoute('PasteMessage')}
        />
        <Row
          icon="file-import-outline"
          title="Import a statement"
          subtitle="Payments already here are skipped"
          onPress={() => openRoute('Import')}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { marginLeft: SPACING.xs, marginRight: SPACING.md },
});
