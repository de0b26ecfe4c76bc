import {useTranslation} from 'react-i18next';
import {ShimmerBlock} from '@shared/components';
import {RADII} from '@shared/constants';
import {AnswerFrame} from './AnswerFrame';

export function AnswerSkeleton() {
  const {t} = useTranslation('analyst');
  return (
    <AnswerFrame accessible aria-busy aria-label={t('loading')}>
      <ShimmerBlock height={14} />
      <ShimmerBlock width="60%" height={14} />
      <ShimmerBlock height={60} borderRadius={RADII.input} />
    </AnswerFrame>
  );
}
