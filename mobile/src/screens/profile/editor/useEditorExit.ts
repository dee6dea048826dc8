import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useBackHandler } from "./useBackHandler";

interface Options {
  /** `openPreviousStep` is null where going back leaves the editor. */
  openPreviousStep: (() => void) | null;
  isUploading: boolean;
  /** An open `CaptureView` has its own back handler. */
  isCapturing: boolean;
}

/** Goes back a step or leaves the editor, after a confirmation if that cancels an upload. */
export function useEditorExit({ openPreviousStep, isUploading, isCapturing }: Options) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const closeEditor = () => setIsClosing(true);

  function goBack() {
    if (openPreviousStep) openPreviousStep();
    else if (isUploading) setIsConfirming(true);
    else closeEditor();
  }

  useBackHandler(!isClosing && !isCapturing && (openPreviousStep !== null || isUploading), goBack);
  // The navigation waits for a render, in which the back handler is disabled.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {
    goBack,
    closeEditor,
    exitConfirmation: {
      isVisible: isConfirming,
      onConfirm: closeEditor,
      onClose: () => setIsConfirming(false),
    },
  };
}
