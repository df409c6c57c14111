import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'

export const FOR_OTHER_DEVICES = {
  label: 'Copy for my other devices',
  detail: 'Allows Universal Clipboard for this one copy',
  icon: MonitorSmartphone,
}
