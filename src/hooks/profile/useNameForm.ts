import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useAppSelector } from "@/hooks/useAppStore";
import { selectProfile } from "@/store/profile/profileSlice";
import {
  displayNameFormSchema,
  type DisplayNameFormValues,
} from "@gharsa/domain";

export function useNameForm(): UseFormReturn<DisplayNameFormValues> {
  const { displayName = "" } = useAppSelector(selectProfile);
  return useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName },
  });
}
