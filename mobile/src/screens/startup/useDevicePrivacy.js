import { useEffect } from 'react';

/** Protects the app switcher's preview, and removes a file that an interrupted export left. */
export default function useDevicePrivacy({ crashReports, fileSharing, screenPrivacy }) {
  useEffect(() => {
    fileSharing.removeFiles().catch(crashReports.reportError);
    screenPrivacy.enable().catch(crashReports.reportError);
    // Android can recreate the activity and keep this runtime. The library sets the flag on the new
    // window only after a `disable`, which rejects once the old window is gone.
    return () => {
      screenPrivacy.disable().catch(() => {});
    };
  }, [crashReports, fileSharing, screenPrivacy]);
}
