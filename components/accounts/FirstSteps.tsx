import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useFirstSteps, type FirstStep } from '../../hooks/useFirstSteps';
import { useT } from '../../hooks/useT';
import { firstStepWords as words } from '../../i18n/firstSteps';
import { dotted } from '../../utils/labels';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';

function Checklist(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { done, reviewLevels, hide } = useFirstSteps();
  if (!done) return null;

  const steps = Object.entries(done) as [FirstStep, boolean][];
  const doneCount = steps.filter(([, isDone]) => isDone).length;
  if (doneCount === steps.length) return null;

  const open: Record<FirstStep, () => void> = {
    levels() {
      reviewLevels();
      navigation.navigate('Levels');
    },
    players: () => navigation.navigate('Tabs', { screen: 'Players' }),
    hours: () => navigation.navigate('WorkingHours'),
    firstClass: () => navigation.navigate('NewClass'),
  };
  return (
    <RowPanel>
      <Row
        title={t(words.title)}
        tone="accent"
        value={t(words.progress, { done: doneCount, steps: steps.length })}
        controls={<IconButton kind="bare" icon="close" tone="muted" label={t(words.hide)} onPress={hide.run} />}
      />
      {steps.map(([step, isDone]) => (
        <Row
          key={step}
          leading={
            <Icon
              name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={isDone ? 'success' : 'muted'}
            />
          }
          title={t(words[step])}
          aria-label={dotted(t(words[step]), isDone && t(words.done))}
          struck={isDone}
          onPress={open[step]}
        />
      ))}
    </RowPanel>
  );
}

/** A new coach's checklist. Nothing once it is done or dismissed. */
export function FirstSteps(): ReactNode {
  const { role, firstStepsHidden } = useMe();
  return role === 'coach' && !firstStepsHidden && <Checklist />;
}
