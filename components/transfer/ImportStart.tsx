import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Binding } from '../../hooks/useForm';
import type { ImportDrafting } from '../../hooks/useImport';
import { useT } from '../../hooks/useT';
import { importWords as words } from '../../i18n/importing';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { FailureNote } from '../ui/Note';
import { Panel } from '../ui/Panel';
import { TextBox } from '../ui/TextBox';

export function ImportStart({ drafting, pasted }: { drafting: ImportDrafting; pasted: Binding<string> }): ReactNode {
  const t = useT();
  const { chooseFile, paste } = drafting;
  return (
    <>
      <Panel>
        <Blank icon="document-text-outline" title={t(words.startTitle)} body={t(words.startBody)}>
          <Button
            kind="lime"
            icon="folder-open-outline"
            label={t(words.chooseFile)}
            busy={chooseFile.busy}
            onPress={chooseFile.run}
          />
        </Blank>
        <FailureNote failure={chooseFile.failure} />
      </Panel>
      <TextBox
        label={t(words.paste)}
        hint={t(words.pasteHint)}
        multiline
        autoCorrect={false}
        style={styles.pasted}
        {...pasted}
      />
      <FailureNote failure={paste.failure} />
      <Button
        label={t(words.preview)}
        disabled={pasted.value.trim() === ''}
        busy={paste.busy}
        onPress={() => paste.run(pasted.value)}
      />
    </>
  );
}

const styles = StyleSheet.create({ pasted: { height: 160 } });
