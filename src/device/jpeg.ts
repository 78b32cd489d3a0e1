import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Saves a copy at this width, without the original's location data, and gives its address. */
export async function saveAsJpeg(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  width: number,
): Promise<string> {
  const image = await ImageManipulator.manipulate(source).resize({ width }).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}
