import dynamic from 'next/dynamic';

export default dynamic(() => import('../Preview'), {ssr: false});
