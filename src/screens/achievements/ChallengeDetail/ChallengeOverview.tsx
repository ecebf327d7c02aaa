import type { ReactNode } from "react";

import { ChallengeFacts } from "@/components/achievements/ChallengeFacts";
import { ChallengePoster } from "@/components/achievements/ChallengePoster";
import { ParticipantsTag } from "@/components/achievements/ParticipantsTag";
import { AppText } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone } from "@/store/device/deviceSlice";
import {
  type Challenge,
  getChallengeDates,
  getLocalizedField,
} from "@gharsa/domain";

export function ChallengeOverview({
  challenge,
}: {
  challenge: Challenge;
}): ReactNode {
  const language = useLanguage();
  const timeZone = useAppSelector(selectTimeZone);

  return (
    <ChallengePoster
      cover={challenge.cover}
      title={getLocalizedField(challenge, "title", language)}
      dates={getChallengeDates(challenge, timeZone)}
    >
      <AppText>{getLocalizedField(challenge, "description", language)}</AppText>
      <ChallengeFacts challenge={challenge}>
        <ParticipantsTag challengeId={challenge.id} />
      </ChallengeFacts>
    </ChallengePoster>
  );
}
