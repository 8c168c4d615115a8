import type { ReactNode } from 'react';
import { ClassDetail } from '../../components/classes/ClassDetail';
import { useParams } from '../../hooks/useParams';

export function ClassScreen(): ReactNode {
  const { sessionId } = useParams<'ClassDetail'>();
  return <ClassDetail key={sessionId} sessionId={sessionId} />;
}
