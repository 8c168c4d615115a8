import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useExport, type ExportName } from '../../hooks/useExport';
import { usePalette } from '../../hooks/usePalette';
import type { CallInput } from '../../types/calls';
import { Icon } from '../ui/Icon';
import { Row, type RowProps } from '../ui/Row';

/** A file that one tap produces. */
export function ExportRow<N extends ExportName>({
  name,
  input,
  ...row
}: RowProps & { name: N; input: CallInput<N> }): ReactNode {
  const palette = usePalette();
  const file = useExport(name);
  return (
    <Row
      {...row}
      chevron={false}
      trailing={file.busy ? <ActivityIndicator aria-hidden color={palette.accent} /> : <Icon name="download-outline" />}
      onPress={() => file.run(input)}
    />
  );
}
