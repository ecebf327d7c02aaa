import { useForm, type UseFormReturn } from "react-hook-form";

import { useAppSelector } from "@/hooks/useAppStore";
import { selectProfile } from "@/store/profile/profileSlice";
import {
  displayNameFormSchema,
  type DisplayNameFormValues,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

export function useNameForm(): UseFormReturn<DisplayNameFormValues> {
  const { displayName = "" } = useAppSelector(selectProfile);
  return useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
}
