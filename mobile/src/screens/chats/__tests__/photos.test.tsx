import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ChatDetail, Me, Message } from "../../../api/types";
import { buildMessage } from "../../../test-utils/chats";
import { pressButton, typeText } from "../../../test-utils/controls";
import { createFakeAdapters } from "../../../test-utils/fakes";
import { openChat } from "../../../test-utils/openChat";
import { buildPhotoMessage, servePhotoChat } from "../../../test-utils/photos";
import { buildHelper } from "../../../test-utils/users";

const HIRED = { activeHireId: "hire-1" };
const PASSPORT_REMINDER = "Never send a photo of your passport or ID card.";

async function openPhotoChat(messages: Message[], overrides: Partial<ChatDetail> = {}, me?: Me) {
  const adapters = createFakeAdapters();
  const { deletedIds } = servePhotoChat(adapters, messages, overrides);
  await openChat(adapters, me);
  return { adapters, deletedIds };
}

async function openPhotoSheet(me?: Me) {
  const messages: Message[] = [buildMessage(1)];
  const { adapters } = await openPhotoChat(messages, {}, me);
  await pressButton("Send photos");
  return { ...adapters, listCaptions: () => messages.slice(1).map(({ text }) => text) };
}

describe("sending", () => {
  test("several photos are sent in order, each with its caption", async () => {
    const { listCaptions } = await openPhotoSheet();

    await pressButton("Gallery");
    await typeText("Caption 2", " Lunch ");
    await pressButton("Send 2 photos");

    await waitFor(() => expect(listCaptions()).toEqual(["", "Lunch"]));
  });

  test("a photo can be taken out before sending", async () => {
    await openPhotoSheet();
    await pressButton("Gallery");

    await pressButton("Remove photo 1");

    expect(screen.getByRole("button", { name: "Send 1 photo" })).toBeOnTheScreen();
  });

  test("the quality is lowered until the photo is under 290 KB", async () => {
    const { photoFiles } = await openPhotoSheet();
    photoFiles.encodePhoto.mockResolvedValueOnce({
      uri: "",
      byteCount: 290_001,
      width: 4,
      height: 3,
    });

    await pressButton("Take photo");

    expect(photoFiles.encodePhoto.mock.calls).toEqual([
      ["file:///photo.jpg", 1280, 0.8],
      ["file:///photo.jpg", 1280, 0.65],
    ]);
  });

  test("a helper is reminded never to send her passport", async () => {
    await openPhotoSheet(buildHelper());

    expect(screen.getByText(PASSPORT_REMINDER)).toBeOnTheScreen();
  });

  test("a denied camera links to the phone's settings", async () => {
    const { mediaCapture, openSystemSettings } = await openPhotoSheet();
    mediaCapture.requestPermission.mockResolvedValue("denied");

    await pressButton("Take photo");
    await pressButton("Open phone settings");

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    [0, /This file is empty/],
    [5000, /can’t read this file as a photo/],
  ])("an undecodable file of %i bytes names its cause and keeps the other", async (size, text) => {
    const { photoFiles } = await openPhotoSheet();
    photoFiles.encodePhoto.mockRejectedValueOnce(new Error("decoding failed"));
    photoFiles.getByteCount.mockResolvedValue(size);

    await pressButton("Gallery");

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send 1 photo" })).toBeOnTheScreen();
  });

  test("a caption over the limit cannot be sent", async () => {
    await openPhotoSheet();
    await pressButton("Take photo");

    await typeText("Caption 1", "a".repeat(2001));

    expect(screen.getByRole("button", { name: "Send 1 photo" })).toBeDisabled();
  });

  test("a full phone keeps the caption and names the cause", async () => {
    const { outboxFiles } = await openPhotoSheet();
    outboxFiles.saveFile.mockRejectedValue(new Error("ENOSPC"));
    await pressButton("Take photo");
    await typeText("Caption 1", "Lunch");

    await pressButton("Send 1 photo");

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Lunch")).toBeOnTheScreen();
  });

  test("the bubble shows the progress of the upload", async () => {
    const { mediaFiles } = await openPhotoSheet();
    mediaFiles.uploadFile.mockImplementation((_file, { onProgress }) => {
      onProgress(0.4);
      return new Promise(() => undefined);
    });
    await pressButton("Take photo");

    await pressButton("Send 1 photo");

    expect(await screen.findByText("Sending 40%")).toBeOnTheScreen();
  });

  test("a photo that was taken while Android killed the app returns to its chat", async () => {
    const adapters = createFakeAdapters();
    servePhotoChat(adapters, [buildMessage(1)]);
    const photo = { kind: "photo", uri: "file:///photo.jpg", durationSeconds: null } as const;
    adapters.mediaCapture.recoverPickedMedia.mockResolvedValue(photo);
    await adapters.storage.setItem(
      "waijai:1:family-1:chats",
      '{"drafts":{},"isAutoTranslated":{},"pendingReads":{},"openPhotoPickerId":"chat:chat-1"}',
    );

    await openChat(adapters);

    expect(await screen.findByRole("button", { name: "Send 1 photo" })).toBeOnTheScreen();
  });
});

describe("reading", () => {
  test("a photo from an unanswered user is not loaded", async () => {
    await openPhotoChat([buildPhotoMessage(1)]);

    expect(await screen.findByText("Tap to show")).toBeOnTheScreen();
    expect(screen.queryByTestId("thumbnail")).toBeNull();
  });

  test("a tap shows a blurred photo", async () => {
    await openPhotoChat([buildPhotoMessage(1)]);

    await pressButton("Photo, Tap to show");

    expect(screen.getByTestId("thumbnail")).toBeOnTheScreen();
  });

  test("a photo is not blurred after an answer", async () => {
    const answer = buildMessage(2, { senderId: "family-1", clientId: "client-1" });

    await openPhotoChat([buildPhotoMessage(1), answer]);

    expect(await screen.findByTestId("thumbnail")).toBeOnTheScreen();
  });

  test("a photo is not blurred during a hire", async () => {
    await openPhotoChat([buildPhotoMessage(1)], HIRED);

    expect(await screen.findByTestId("thumbnail")).toBeOnTheScreen();
  });

  test("the data saver loads a photo on a tap", async () => {
    const adapters = createFakeAdapters();
    servePhotoChat(adapters, [buildPhotoMessage(1)], HIRED);
    await adapters.storage.setItem("waijai:1:device:preferences", '{"isDataSaverOn":true}');
    await openChat(adapters);
    await screen.findByText("Tap to load");
    expect(screen.queryByTestId("thumbnail")).toBeNull();

    await pressButton("Photo, Tap to load");

    expect(screen.getByTestId("thumbnail")).toBeOnTheScreen();
  });

  test("a photo that failed to load is retried on a tap", async () => {
    await openPhotoChat([buildPhotoMessage(1)], HIRED);
    fireEvent(await screen.findByTestId("thumbnail"), "error", { nativeEvent: { error: "404" } });

    await pressButton(/Tap to retry/);

    expect(screen.getByTestId("thumbnail")).toBeOnTheScreen();
  });

  test("a photo that failed offline loads when the network returns", async () => {
    const { adapters } = await openPhotoChat([buildPhotoMessage(1)], HIRED);
    act(() => adapters.network.setState({ isOnline: false, isCellular: false }));
    fireEvent(await screen.findByTestId("thumbnail"), "error", { nativeEvent: { error: "" } });
    await screen.findByText(/Tap to retry/);

    act(() => adapters.network.setState({ isOnline: true, isCellular: false }));

    expect(await screen.findByTestId("thumbnail")).toBeOnTheScreen();
  });

  test("a photo without a caption offers no translation", async () => {
    await openPhotoChat([buildPhotoMessage(1), buildPhotoMessage(2, { text: "ข้าว" })], HIRED);

    expect(await screen.findAllByRole("button", { name: "Translate" })).toHaveLength(1);
  });

  test("the viewer shares the full photo with the viewer's token", async () => {
    const { adapters } = await openPhotoChat([buildPhotoMessage(1)], HIRED);

    await pressButton("Open photo");
    await pressButton("Share photo");

    expect(adapters.photoFiles.sharePhoto).toHaveBeenCalledWith(
      "waijai-photo-1.jpg",
      "https://api.waijai.test/me/attachments/photo-1/full",
      { Authorization: expect.stringMatching(/^Bearer .+/) },
    );
  });

  test("a failed share is reported in the viewer", async () => {
    const { adapters } = await openPhotoChat([buildPhotoMessage(1)], HIRED);
    adapters.photoFiles.sharePhoto.mockRejectedValue(new Error("offline"));

    await pressButton("Open photo");
    await pressButton("Share photo");

    expect(screen.getByText(/couldn’t share this photo/)).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  test("the sender deletes a photo for both", async () => {
    const { adapters, deletedIds } = await openPhotoChat([
      buildPhotoMessage(1, { senderId: "family-1" }),
    ]);
    adapters.server.setHandler("DELETE /messages/message-1/attachment", () => {
      deletedIds.push("message-1");
      return undefined;
    });

    await pressButton("Delete");
    await pressButton("Delete for both");

    expect(await screen.findByText("Photo deleted")).toBeOnTheScreen();
  });

  test("the recipient has no Delete button", async () => {
    await openPhotoChat([buildPhotoMessage(1)], HIRED);
    await screen.findByTestId("thumbnail");

    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });
});
