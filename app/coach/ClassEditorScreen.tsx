import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ClassFields } from '../../components/classes/ClassFields';
import { FormScreen } from '../../components/ui/Forms';
import { Loaded } from '../../components/ui/Loaded';
import { Note } from '../../components/ui/Note';
import { draftFromAddress } from '../../domain/classDraft';
import { currentTime } from '../../hooks/device';
import { useEditClassForm, useNewClassForm } from '../../hooks/useClassForms';
import { useFormat } from '../../hooks/useFormat';
import { useLiveRecord } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { useUsualPlace } from '../../hooks/useUpcomingClasses';
import { calendarWords } from '../../i18n/calendar';
import { editorWords } from '../../i18n/classEditor';
import { classRefusals } from '../../i18n/classRefusals';
import type { Session } from '../../types/classes';

export function NewClassScreen(): ReactNode {
  const t = useT();
  const { zone } = useFormat();
  const navigation = useNavigation();
  const params = useParams<'NewClass'>();
  const [openedAt] = useState(currentTime);
  const clubId = useUsualPlace()?.clubId;

  // The calendar turns to the new class. Any other screen that opened the editor is left as it was.
  const form = useNewClassForm(draftFromAddress({ clubId, ...params }, openedAt, zone), (first) => {
    const opener = navigation.getState()?.routes.at(-2);
    const isCalendar = opener?.name === 'Tabs' && (getFocusedRouteNameFromRoute(opener) ?? 'Calendar') === 'Calendar';
    if (isCalendar) navigation.navigate('Tabs', { screen: 'Calendar', params: first, merge: true }, { pop: true });
    else navigation.goBack();
  });

  return (
    <FormScreen title={t(calendarWords.newClass)} form={form}>
      <ClassFields form={form} />
    </FormScreen>
  );
}

export function EditClassScreen(): ReactNode {
  const t = useT();
  const live = useLiveRecord('sessions', useParams<'EditClass'>().sessionId);
  return (
    <Loaded live={live} screenTitle={t(editorWords.edit)}>
      {(session) => <Editor session={session} />}
    </Loaded>
  );
}

function Editor({ session }: { session: Session }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const form = useEditClassForm(session, () => navigation.goBack());
  return (
    <FormScreen title={t(editorWords.edit)} subtitle={format.dayTime(session.start)} form={form}>
      {session.status === 'canceled' && <Note tone="warning" text={t(classRefusals.isCanceled)} />}
      <ClassFields form={form} sessionId={session.id} />
    </FormScreen>
  );
}
