import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { useProfile } from "../../contexts/profile";
import { TextScaleContext } from "../../contexts/textScale";
import { snapTextScale } from "../../domain/textScale";
import { useUpdateProfile } from "../../hooks/profiles";

/** A pinch previews the text scale on `children`, and its end saves the scale to the profile. */
export function PinchToScale({ children }: PropsWithChildren): ReactNode {
  const { id, textScale } = useProfile();
  const updateProfile = useUpdateProfile(id);
  const [previewScale, setPreviewScale] = useState<number>();

  function previewPinch(pinchScale: number): void {
    setPreviewScale(snapTextScale(textScale * pinchScale));
  }

  function savePinch(pinchScale: number): void {
    updateProfile.mutate(
      { textScale: snapTextScale(textScale * pinchScale) },
      { onSettled: () => setPreviewScale(undefined) }
    );
  }

  const pinch = Gesture.Pinch()
    .withTestId("textScalePinch")
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      "worklet";
      // One finger scrolls or swipes. The second claims the touch before a scroll view can.
      if (numberOfTouches === 2) {
        stateManager.activate();
      }
    })
    .onUpdate(({ scale }) => {
      "worklet";
      scheduleOnRN(previewPinch, scale);
    })
    .onEnd(({ scale }) => {
      "worklet";
      scheduleOnRN(savePinch, scale);
    });

  return (
    <TextScaleContext value={previewScale ?? textScale}>
      <GestureDetector gesture={pinch} touchAction="pan-y">
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
