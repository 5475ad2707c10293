import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useQuestionMutation } from "@/hooks/useAssistant";
import { usePhotoUploadMutation } from "@/hooks/useImages";
import { getLanguage } from "@/locales/i18n";
import { getErrorMessage } from "@/services/apiError";
import { MAX_MESSAGE_LENGTH, type Question } from "@/services/assistant";
import { useOrgId } from "@/stores/sessionStore";
import { formatNumber } from "@/utils/numbers";

import { useUnsentText } from "./useUnsentText";

export type QuestionForm = ReturnType<typeof useQuestionForm>;

/** The composer's text and photo, which stay until the server has stored them. */
export function useQuestionForm() {
  const { t } = useTranslation();
  const orgId = useOrgId();
  const mutation = useQuestionMutation();
  const upload = usePhotoUploadMutation();
  const [text, setText] = useUnsentText();
  const [imageId, setImageId] = useState<string | null>(null);
  // The server counts code points.
  const length = [...text.trim()].length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function sendQuestion(content: Pick<Question, "text" | "imageId">, onSuccess?: () => void) {
    // Repeating a failed question repeats its id, so that a lost response cannot ask twice.
    const failed = mutation.isError ? mutation.variables : undefined;
    const isRepeated = failed?.text === content.text && failed.imageId === content.imageId;
    const locale = getLanguage();
    upload.reset();
    mutation.mutate(isRepeated ? failed : { id: randomUUID(), orgId, locale, ...content }, { onSuccess });
  }

  function clearSentInput() {
    setText((current) => (current === text ? "" : current));
    setImageId(null);
  }

  function getError(): string | undefined {
    if (isTooLong) {
      return t("assistant.composer.tooLong", { length: formatNumber(length), limit: formatNumber(MAX_MESSAGE_LENGTH) });
    }
    const error = upload.error ?? mutation.error;
    return error ? getErrorMessage(error) : undefined;
  }

  return {
    text,
    setText,
    imageId,
    error: getError(),
    isSending: mutation.isPending,
    isUploading: upload.isPending,
    canSubmit: (length > 0 || imageId !== null) && !isTooLong && !upload.isPending,
    choosePhoto: () => upload.mutate(undefined, { onSuccess: (image) => image && setImageId(image.id) }),
    removePhoto: () => setImageId(null),
    submitQuestion: () => sendQuestion({ text: text.trim(), imageId }, clearSentInput),
    sendSuggestion: (suggestion: string) => sendQuestion({ text: suggestion, imageId: null }),
  };
}
