import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ImagePickerResult, useServices } from '@/services';
import { type StepFrame, StepScreen } from '@/shared/components/step-screen';
import { Banner, Button, Icon, RingIllustration, Text } from '@/shared/components/ui';

import type { IdentityValues } from '../lib/schemas';

const PHOTO_KINDS = {
  documentPhoto: { camera: 'back', icon: IdCard, contentFit: 'contain' },
  selfie: { camera: 'front', icon: ScanFace, contentFit: 'cover' },
} as const;

interface PhotoStepProps extends StepFrame {
  name: keyof typeof PHOTO_KINDS;
  onContinue: () => void;
}

function Tips({ tips }: { tips: string[] }) {
  return (
    <View className="gap-2">
      {tips.map((tip) => (
        <View key={tip} className="flex-row items-center gap-2.5">
          <Icon icon={Check} color="primary" size={16} />
          <Text className="flex-1">{tip}</Text>
        </View>
      ))}
    </View>
  );
}

export function PhotoStep({ name, onContinue, ...frame }: PhotoStepProps) {
  const { t } = useTranslation('auth');
  const { imagePicker } = useServices();
  const { control, clearErrors } = useFormContext<IdentityValues>();
  const { field, fieldState } = useController({ control, name });
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const { camera, icon, contentFit } = PHOTO_KINDS[name];
  const photo = field.value;

  function applyResult(result: ImagePickerResult): void {
    if (result.status === 'denied') setIsCameraUnavailable(true);
    if (result.status !== 'picked') return;
    field.onChange(result.image);
    clearErrors(name);
  }

  const takePhoto = () => void imagePicker.takePhoto(camera).then(applyResult, () => setIsCameraUnavailable(true));
  const pickFromGallery = () =>
    void imagePicker
      .pickFromGallery()
      .then(applyResult, () => control.setError(name, { message: t('photo.galleryFailed') }));

  const cameraButton = { label: t(photo ? 'photo.retake' : 'photo.take'), icon: Camera, onPress: takePhoto };
  const galleryButton = { label: t('photo.gallery'), icon: Images, onPress: pickFromGallery };
  const captureButton = isCameraUnavailable ? galleryButton : cameraButton;
  const footer =
    photo && !fieldState.error ? (
      <>
        <Button key="use" label={t('photo.use')} onPress={onContinue} />
        <Button {...captureButton} variant="text" />
      </>
    ) : (
      <>
        <Button {...captureButton} />
        {name === 'documentPhoto' && !isCameraUnavailable && <Button {...galleryButton} variant="text" />}
      </>
    );

  return (
    <StepScreen {...frame} heading={t(`${name}.heading`)} description={t(`${name}.description`)} footer={footer}>
      {fieldState.error?.message ? <Banner tone="danger" message={fieldState.error.message} /> : null}
      {isCameraUnavailable && !photo && <Banner message={t('photo.cameraUnavailable')} />}
      <View className="max-h-[264px] min-h-40 grow items-center justify-center overflow-hidden rounded-card border border-border bg-surface">
        {photo ? (
          <Image
            source={photo.uri}
            alt={t(`${name}.preview`)}
            contentFit={contentFit}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <RingIllustration icon={icon} />
        )}
      </View>
      <Tips tips={t(`${name}.tips`, { returnObjects: true })} />
    </StepScreen>
  );
}
