import type { AppLifecycleService } from './app-lifecycle';
import type { BiometricsService } from './biometrics';
import type { ClipboardService } from './clipboard';
import type { DeepLinkService } from './deep-links';
import type { DeviceService } from './device';
import type { FilePickerService } from './file-picker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { ImageCompressorService } from './image-compressor';
import type { LinkService } from './links';
import type { NetworkService } from './network';
import type { PdfViewComponent } from './pdf-view';
import type { PushService } from './push';
import type { ScreenPrivacyService } from './screen-privacy';
import type { SheetService } from './sheets';
import type { SecureStorageService, StorageService } from './storage';
import type { WalletService } from './wallet';

export interface Configuration {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
}

/** Everything outside the app's own code. Each entry point passes its implementations to `<App>`. */
export interface Services {
  appLifecycle: AppLifecycleService;
  biometrics: BiometricsService;
  clipboard: ClipboardService;
  configuration: Configuration;
  deepLinks: DeepLinkService;
  device: DeviceService;
  filePicker: FilePickerService;
  files: FileService;
  haptics: HapticsService;
  imageCompressor: ImageCompressorService;
  links: LinkService;
  network: NetworkService;
  PdfView: PdfViewComponent;
  push: PushService;
  screenPrivacy: ScreenPrivacyService;
  secureStorage: SecureStorageService;
  sheets: SheetService;
  storage: StorageService;
  wallet: WalletService;
}
