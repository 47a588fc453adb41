import type {PermissionName, Permissions} from '../../services/Permissions';

export class FakePermissions implements Permissions {
  /** The user's answer to each prompt. */
  answers: Record<PermissionName, boolean> = {
    bluetooth: true,
    camera: true,
    location: true,
  };
  requestedNames = new Set<PermissionName>();
  settingsOpenCount = 0;

  isGranted = async (name: PermissionName) =>
    this.requestedNames.has(name) && this.answers[name];

  requestPermission = async (name: PermissionName) => {
    this.requestedNames.add(name);
    return this.answers[name];
  };

  openAppSettings = async () => {
    this.settingsOpenCount++;
  };
}
