import { File, Paths } from "expo-file-system";
import { systemDocuments } from "../../src/device/expo/documents";
import { documentFolder } from "../../src/device/expo/files";
import { phone } from "./support/phone";

test("a cancelled pick gives nothing", async () => {
  phone.picked = null;
  expect(await systemDocuments.pick()).toBeNull();
});

test("a picked file is read in pieces, and its copy goes when it is closed", async () => {
  const copy = new File(Paths.cache, "copy");
  copy.write(Uint8Array.of(1, 2, 3, 4, 5));
  phone.picked = copy.uri;

  const reader = (await systemDocuments.pick())!;
  expect(reader).toMatchObject({ name: "pipes.csv", size: 5 });
  expect([...(await reader.read(3, 10))]).toEqual([4, 5]);
  expect([...(await reader.read(0, 2))]).toEqual([1, 2]);
  expect([...(await reader.read(5, 1))]).toEqual([]);
  await reader.close();
  expect(copy.exists).toBe(false);
});

test("a file written in pieces is shared with its type", async () => {
  const writer = await documentFolder.create("exports/all.zip");
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  await writer.close();
  await systemDocuments.share("exports/all.zip", "zip");

  const file = new File(Paths.document, "exports", "all.zip");
  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  expect(phone.shared).toMatchObject([{ uri: file.uri, mimeType: "application/zip" }]);
});
