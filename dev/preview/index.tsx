import '@expo/metro-runtime';
import './phone.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';

import { PhoneFrame } from './PhoneFrame';
import { PhoneSafeArea } from './PhoneSafeArea';
import { createBrowserDevice } from './standins/browserDevice';

const MAX_PHONE_WIDTH = 600;

const parameters = new URLSearchParams(window.location.search);
const apiUrl = parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
const device = createBrowserDevice(parameters.get('camera'));
const isDesktop = window.innerWidth > MAX_PHONE_WIDTH;

function Preview(): ReactElement {
  if (!apiUrl) return <p>Set EXPO_PUBLIC_API_URL, or add ?api=&lt;url&gt; to this address.</p>;
  if (isDesktop) return <PhoneFrame />;
  return (
    <PhoneSafeArea>
      <App apiUrl={apiUrl} device={device} />
    </PhoneSafeArea>
  );
}

registerRootComponent(Preview);
