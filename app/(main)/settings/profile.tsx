import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { ProfileEditor } from "../../../components/profiles/ProfileEditor";
import { Screen } from "../../../components/ui/Screen";
import { useProfileSelection } from "../../../contexts/profile";

export default function ProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams();
  const profile = useProfileSelection().profiles.find(({ id }) => id === profileId);
  const isDeleted = profile === undefined;

  useEffect(() => {
    if (isDeleted) {
      router.back();
    }
  }, [isDeleted]);

  return <Screen hasTextField>{profile && <ProfileEditor profile={profile} />}</Screen>;
}
