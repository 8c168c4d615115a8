import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ImportFooter } from '../../components/transfer/ImportFooter';
import { ImportReview } from '../../components/transfer/ImportReview';
import { ImportStart } from '../../components/transfer/ImportStart';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../context/feedback';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { playersToImport, useImportDraft, useImportSaving } from '../../hooks/useImport';
import { useT } from '../../hooks/useT';
import { importWords as words } from '../../i18n/importing';
import { playerWords } from '../../i18n/players';

export function ImportScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [pasted, setPasted] = useState('');
  const drafting = useImportDraft();
  const { draft, correct } = drafting;
  const players = draft ? playersToImport(draft) : [];
  const saving = useImportSaving(players, () => {
    toast(t(words.imported, { count: players.length }));
    navigation.navigate('Tabs', { screen: 'Players' }, { pop: true });
  });
  useDiscardGuard(!saving.finished && (draft ? players.length > 0 : pasted !== ''));

  if (!draft) {
    return (
      <Screen key="start" title={t(playerWords.import)} width="form">
        <ImportStart drafting={drafting} pasted={{ value: pasted, onChange: setPasted }} />
      </Screen>
    );
  }
  const blocked = draft.preview.unclearDate !== null && !draft.choices.dateOrder;
  return (
    <Screen
      title={t(playerWords.import)}
      subtitle={draft.name ?? t(words.pasted)}
      width="form"
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t(words.startOver)}
          disabled={saving.busy}
          onPress={drafting.startOver}
        />
      }
      footer={<ImportFooter total={players.length} saving={saving} busy={correct.busy} blocked={blocked} />}
    >
      <ImportReview draft={draft} correct={correct} onToggleRow={drafting.toggleRow} />
    </Screen>
  );
}
