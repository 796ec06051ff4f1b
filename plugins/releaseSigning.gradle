// Gradle reads the variables at build time, so no generated file contains a password.
// Without ANDROID_KEYSTORE_PATH, the release is unsigned.
def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')

android {
    signingConfigs {
        if (keystorePath) {
            release {
                storeFile = file(keystorePath)
                storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias = System.getenv('ANDROID_KEY_ALIAS')
                keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
            }
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.findByName('release')
        }
    }
}
