<resources>
    <string name="app_name">Weighstone</string>
    <string name="health_rationale_title">Weighstone and your privacy</string>
    <string name="health_rationale_body">
        Weighstone asks Health Connect for your weight and nothing else, and only after you tap Connect.
        \n\nIt reads weights so that your scale’s readings appear without typing, and past weights to fill in your history and goals. It writes the weights that you log, so that your other health apps have them.
        \n\nYour goals, weigh-ins and photos are stored on this device and left out of its system backups. Weighstone has no account, adverts or tracking, and no access to the internet.
        \n\nYour data leaves the app only when you choose: to Health Connect, in a backup file or in an export.
        \n\nYou can turn off reading or writing at any time, in Weighstone’s settings or in Health Connect. Weights that were already read stay in Weighstone until you delete them or remove the app.
    </string>
</resources>
