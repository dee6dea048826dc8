import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Field } from "../../components/Field";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";
import { radii } from "../../theme/spacing";
import { PhotoSources } from "../common/PhotoSources";
import type { PhotoPicker, PickedPhoto } from "../common/usePhotoPicker";

interface Props {
  picker: PhotoPicker;
  photo: PickedPhoto | null;
  error?: string;
  onClear: () => void;
}

export function LogPhotoField({ picker, photo, error, onClear }: Props) {
  const { t } = useTranslation();
  return (
    <Field label={t("log.kinds.photo")} error={error}>
      {photo ? (
        <Row>
          <Image
            accessibilityLabel={t("log.kinds.photo")}
            source={photo.uri}
            style={styles.preview}
          />
          <IconButton icon="close" label={t("log.deletePhoto")} onPress={onClear} />
        </Row>
      ) : (
        <PhotoSources picker={picker} maxCount={1} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { width: 160, height: 120, borderRadius: radii.md } });
