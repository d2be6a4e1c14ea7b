import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  IconTile,
  Input,
  ProgressBar,
  Sheet,
} from '../../../components';
import {useLanguage} from '../../../context/languageContext';
import type {OrderPrefill} from '../../../domain/orderPrefill';
import {
  type SpokenOrder,
  convertSpokenOrder,
  needsChoice,
} from '../../../domain/spokenOrder';
import {recognitionApi} from '../../../features/recognition/recognitionApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useRetryableRequest} from '../../../hooks/useRetryableRequest';
import {MESSAGES} from '../../../i18n/messages';
import type {RecordingProgress} from '../../../platform/recorder';
import {useRecording} from '../useRecording';
import {FailureBanner} from './FailureBanner';
import {SpokenOrderChoices} from './SpokenOrderChoices';

const MAX_SENTENCE_LENGTH = 2000;

function LevelMeter({level, durationMs}: RecordingProgress): ReactElement {
  const {t} = useTranslation();
  return (
    <Card className="items-center">
      <IconTile name="mic" tone="danger" size={72} />
      <AppText variant="heading">
        {t('recognition.voice.listening', {
          seconds: Math.floor(durationMs / 1000),
        })}
      </AppText>
      <ProgressBar ratio={level} tone="success" />
      <AppText tone="muted" className="text-center">
        “{MESSAGES.en.recognition.voice.example}”
      </AppText>
    </Card>
  );
}

interface VoiceOrderSheetProps {
  onFill(prefill: OrderPrefill, transcript: string): Promise<void>;
  onClose(): void;
}

/** Turns one spoken or typed sentence into values for the order form. The server recognises only English speech. */
export function VoiceOrderSheet({
  onFill,
  onClose,
}: VoiceOrderSheetProps): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const isEnglish = useLanguage() === 'en';
  const [sentence, setSentence] = useState('');
  // Null when the sentence is not an order.
  const [order, setOrder] = useState<SpokenOrder | null>();

  const fill = useAction(
    async (chosenOrder: SpokenOrder, transcript: string) => {
      await onFill(convertSpokenOrder(chosenOrder), transcript);
      onClose();
    },
  );
  const recognition = useRetryableRequest(
    useCommand(recognitionApi.endpoints.recognizeOrder),
    async ({transcript, draft}) => {
      if (draft && !needsChoice(draft)) {
        return fill.run(draft, transcript);
      }
      setSentence(transcript);
      setOrder(draft);
    },
  );
  const recording = useRecording(recognition.run);
  const startRecording = useEffectEvent(recording.start);
  useEffect(() => {
    if (isEnglish) {
      startRecording();
    }
  }, [isEnglish]);

  const sheetProps = {
    title: t('recognition.voice.title'),
    icon: 'mic-outline',
    onClose: () => confirmDiscard(sentence !== '', onClose),
  } as const;
  if (recording.progress) {
    return (
      <Sheet
        {...sheetProps}
        footer={
          <Button
            icon="stop"
            label={t('recognition.voice.stop')}
            onPress={recording.stop}
          />
        }>
        <LevelMeter {...recording.progress} />
        <Button
          variant="secondary"
          icon="keypad-outline"
          label={t('recognition.voice.typeInstead')}
          onPress={recording.cancel}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        order ? (
          <Button
            label={t('recognition.voice.fill')}
            isDisabled={order.lines.some(line => line.productId === null)}
            onPress={() => fill.run(order, sentence)}
          />
        ) : (
          <Button
            label={t(
              recognition.isRunning
                ? 'recognition.voice.working'
                : 'recognition.voice.read',
            )}
            isDisabled={sentence.trim() === '' && !recognition.isRunning}
            isBusy={recognition.isRunning}
            onPress={() => recognition.run(sentence)}
          />
        )
      }>
      {recognition.failure && <FailureBanner {...recognition.failure} />}
      {order === null && (
        <Banner tone="warning" text={t('recognition.voice.noOrder')} />
      )}
      <Input
        label={t('recognition.voice.sentence')}
        hint={t('recognition.voice.sentenceHint')}
        placeholder={t('recognition.voice.example')}
        multiline
        maxLength={MAX_SENTENCE_LENGTH}
        autoFocus={!isEnglish}
        value={sentence}
        onChange={text => {
          setSentence(text);
          setOrder(undefined);
        }}
      />
      {order ? (
        <SpokenOrderChoices order={order} onChange={setOrder} />
      ) : (
        <Button
          variant="secondary"
          icon="mic-outline"
          label={t('recognition.voice.record')}
          isDisabled={recognition.isRunning}
          onPress={recording.start}
        />
      )}
    </Sheet>
  );
}
