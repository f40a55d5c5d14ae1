import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { getLocales } from "expo-localization";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { shareAsync } from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { Alert } from "react-native";

import { fetchManifest } from "../api/fetchManifest";
import type {
  AppServices,
  Confirmation,
  FileSharing,
  HapticFeedback,
  NetworkStatus,
} from "../appServices";
import { DEVICE_PACK_STORAGE } from "./devicePackStorage";
import { downloadToDevice } from "./downloadToDevice";

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

const NETWORK_STATUS: NetworkStatus = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  addOnlineListener: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};

const FILE_SHARING: FileSharing = {
  shareJsonFile: async (fileName, text) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
  pickFile: async () => {
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};

function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) }
    );
  });
}

export function createDeviceServices(
  serverUrl: string,
  TabLayout: AppServices["TabLayout"]
): AppServices {
  return {
    openUserDatabase: () => openDatabaseAsync("user.db"),
    packStorage: DEVICE_PACK_STORAGE,
    packApi: {
      fetchManifest: (signal) => fetchManifest(serverUrl, signal),
      downloadPack: downloadToDevice,
    },
    network: NETWORK_STATUS,
    keyValueStorage: AsyncStorage,
    fileSharing: FILE_SHARING,
    getNow: () => new Date(),
    createUuid: randomUUID,
    listDeviceLanguages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    requestConfirmation,
    playHaptic: (feedback) => void HAPTIC_PLAYERS[feedback](),
    TabLayout,
  };
}
