import { Button, Modal, StyleSheet, Text, View } from "react-native";
import { create } from "zustand";

import type { DeviceCheckPrompt, DeviceCheckResult } from "@/device/DeviceServices";

interface OpenPrompt extends DeviceCheckPrompt {
  resolve: (result: DeviceCheckResult) => void;
}

const usePromptStore = create<{ prompt: OpenPrompt | null }>(() => ({ prompt: null }));

export function showFakeDeviceCheck(prompt: DeviceCheckPrompt): Promise<DeviceCheckResult> {
  return new Promise((resolve) => usePromptStore.setState({ prompt: { ...prompt, resolve } }));
}

/** Replaces the system's biometric prompt. */
export function FakeDeviceCheckPrompt() {
  const prompt = usePromptStore((state) => state.prompt);
  if (!prompt) return null;

  const closePrompt = (result: DeviceCheckResult) => {
    usePromptStore.setState({ prompt: null });
    prompt.resolve(result);
  };

  return (
    <Modal transparent onRequestClose={() => closePrompt("cancelled")}>
      <View style={styles.backdrop}>
        <View style={styles.dialog} testID="device-check-prompt">
          <Text style={styles.title}>Simulated Face ID</Text>
          <Text style={styles.message}>{prompt.message}</Text>
          <Button title="Confirm" color="#4f46e5" onPress={() => closePrompt("success")} />
          <Button title="Cancel" color="#5b6b82" onPress={() => closePrompt("cancelled")} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#00000080" },
  dialog: { width: 270, gap: 12, padding: 20, borderRadius: 20, backgroundColor: "#ffffff" },
  title: { fontSize: 17, fontWeight: "700", textAlign: "center", color: "#0f172a" },
  message: { fontSize: 14, textAlign: "center", color: "#0f172a" },
});
