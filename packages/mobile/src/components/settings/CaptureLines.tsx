import type { ReactElement } from 'react';
import { useProfileEdit } from '@/hooks/mutations/useProfileEdit';
import { useProfile } from '@/hooks/queries/useProfile';
import { downloadSpeechModel, useRecognizerPlan } from '@/hooks/useSpeechPrivacy';
import { SettingLine } from './SettingLine';

export function CaptureLines(): ReactElement {
  const isOn = useProfile().actionsBecomeTasks === true;
  const editProfile = useProfileEdit();
  const { plan, refresh } = useRecognizerPlan();
  return (
    <>
      <SettingLine
        label="Always make it a task"
        icon="checkmark-circle-outline"
        detail="When a note sounds like something to do"
        isOn={isOn}
        onPress={() => editProfile({ actionsBecomeTasks: !isOn })}
      />
      {plan?.canDownloadModel && (
        <SettingLine
          label="Download offline speech"
          icon="download-outline"
          detail="Works without a network, and keeps your voice on this device"
          onPress={() => downloadSpeechModel(plan.lang).then(refresh)}
        />
      )}
    </>
  );
}
