import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../context/feedbackContext';
import {useAction} from '../../hooks/useAction';
import {Button} from './Button';
import {ChipChoice} from './Chip';

/** Hides a record from lists and pickers, or brings it back. Its history stays. */
export function ArchiveButton({
  isArchived,
  onChange,
}: {
  isArchived: boolean;
  onChange(isArchived: boolean): Promise<void>;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const toggle = useAction(async () => {
    await onChange(!isArchived);
    showToast(t(isArchived ? 'common.saved' : 'common.archived'));
  });
  return (
    <Button
      variant={isArchived ? 'secondary' : 'secondaryDanger'}
      icon="archive-outline"
      label={t(isArchived ? 'common.unarchive' : 'common.archive')}
      onPress={toggle.run}
    />
  );
}

export function ArchiveFilter(props: {
  value: boolean;
  onChange(isArchived: boolean): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipChoice
      {...props}
      options={[
        {value: false, label: t('common.active')},
        {value: true, label: t('common.archived')},
      ]}
    />
  );
}
