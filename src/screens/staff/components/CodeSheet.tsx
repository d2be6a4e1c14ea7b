import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, FieldRow, Sheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useCapabilities} from '../../../context/runtimeContext';
import {useAction} from '../../../hooks/useAction';

export interface IssuedCode {
  code: string;
  /** How to use the code. It is the shared text. */
  instructions: string;
}

/** Shows a code that the server returns only once. */
export function CodeSheet({
  title,
  code,
  instructions,
  canShare = true,
  onClose,
}: IssuedCode & {
  title: string;
  canShare?: boolean;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {clipboard, sharing} = useCapabilities();
  const share = useAction(() => sharing.shareText(instructions));
  const copy = useAction(async () => {
    await clipboard.copyText(code);
    showToast(t('staff.copied'));
  });
  return (
    <Sheet
      title={title}
      icon="key-outline"
      opensSystemUi={canShare}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <Card>
        <AppText
          variant="display"
          tone="accent"
          selectable
          className="text-center tracking-[3px]">
          {code}
        </AppText>
      </Card>
      <AppText tone="muted" className="px-1">
        {instructions}
      </AppText>
      <FieldRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('staff.copy')}
          onPress={copy.run}
        />
        {canShare && (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={share.run}
          />
        )}
      </FieldRow>
    </Sheet>
  );
}
