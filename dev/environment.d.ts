declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    GCLOUD_PROJECT?: string;
    VIALMARK_EMULATOR_PORTS?: string;
  }
}
