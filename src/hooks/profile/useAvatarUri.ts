import { useServices } from "@/context/ServicesContext";
import { resolvePhotoUri } from "@/helpers/photos/resolvePhotoUri";
import { selectProfile } from "@/store/profile/profileSlice";

import { useAppSelector } from "../useAppStore";

/** The thumbnail of the signed-in user's photo, or null if they have none. */
export function useAvatarUri(): string | null {
  const services = useServices();
  const { avatar } = useAppSelector(selectProfile);
  return avatar && resolvePhotoUri(services, avatar, "thumbnail");
}
