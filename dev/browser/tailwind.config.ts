import config from "@jawla/mobile/tailwind.config"

// NativeWind throws at start in a development browser under the default mode. The app's colours
// follow the system through CSS variables, so the mode changes nothing else.
export default { ...config, darkMode: "class" }
