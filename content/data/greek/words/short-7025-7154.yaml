- headword: συνωθέω
  rank: 7025
  partOfSpeech: verb
  senses:
    - pousser ensemble, comprimer
- headword: προσελαύνω
  rank: 7027
  partOfSpeech: verb
  senses:
    - s'avancer à cheval, marcher sur
- headword: διαλογισμός
  rank: 7028
  partOfSpeech: noun
  gender: masculine
  principalParts: διαλογισμοῦ
  senses:
    - raisonnement, pensée
    - calcul
- headword: ἀλλοιωτικός
  rank: 7029
  partOfSpeech: adjective
  principalParts: ἀλλοιωτική, ἀλλοιωτικόν
  senses:
    - capable de transformer
- headword: πεπτικός
  rank: 7030
  partOfSpeech: adjective
  principalParts: πεπτική, πεπτικόν
  senses:
    - digestif
  descendants: [peptique]
- headword: ἐμπαθής
  rank: 7031
  partOfSpeech: adjective
  principalParts: ἐμπαθές
  senses:
    - ému, passionné
- headword: κυνηγός
  rank: 7032
  partOfSpeech: noun
  gender: common
  principalParts: κυνηγοῦ
  senses:
    - chasseur
  descendants: [cynégétique]
- headword: τριπλασίων
  rank: 7033
  partOfSpeech: adjective
  principalParts: τριπλάσιον
  senses:
    - triple
- headword: εἰσέτι
  rank: 7034
  partOfSpeech: adverb
  senses:
    - encore, jusqu'à présent
- headword: βύσσος
  rank: 7035
  partOfSpeech: noun
  gender: feminine
  principalParts: βύσσου
  senses:
    - lin fin
  descendants: [byssus]
- headword: λῃστρικός
  rank: 7037
  partOfSpeech: adjective
  principalParts: λῃστρική, λῃστρικόν
  senses:
    - de brigand, de pirate
- headword: καταδίκη
  rank: 7039
  partOfSpeech: noun
  gender: feminine
  principalParts: καταδίκης
  senses:
    - condamnation
    - amende
- headword: στομαχικός
  rank: 7040
  partOfSpeech: adjective
  principalParts: στομαχική, στομαχικόν
  senses:
    - de l'estomac
    - malade de l'estomac
  descendants: [stomachique]
- headword: συγκλητικός
  rank: 7041
  partOfSpeech: adjective
  principalParts: συγκλητική, συγκλητικόν
  senses:
    - sénatorial
- headword: παχύχυμος
  rank: 7043
  partOfSpeech: adjective
  principalParts: παχύχυμον
  senses:
    - aux sucs épais
- headword: υἱότης
  rank: 7044
  partOfSpeech: noun
  gender: feminine
  principalParts: υἱότητος
  senses:
    - qualité de fils, filiation
- headword: προθέω
  rank: 7045
  partOfSpeech: verb
  senses:
    - courir devant
- headword: ἔρος
  rank: 7046
  partOfSpeech: noun
  gender: masculine
  principalParts: ἔρου
  senses:
    - désir, amour (forme poétique de ἔρως)
- headword: αἴθων
  rank: 7047
  partOfSpeech: adjective
  principalParts: αἴθωνος
  senses:
    - ardent, étincelant
    - fauve
- headword: σκίδνημι
  rank: 7048
  partOfSpeech: verb
  senses:
    - disperser
- headword: ἀυτμή
  rank: 7050
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀυτμῆς
  senses:
    - souffle
    - exhalaison
- headword: τρίτατος
  rank: 7051
  partOfSpeech: adjective
  principalParts: τριτάτη, τρίτατον
  senses:
    - troisième (en poésie)
- headword: ἐφέζομαι
  rank: 7052
  partOfSpeech: verb
  senses:
    - s'asseoir sur
- headword: ἐξέλκω
  rank: 7054
  partOfSpeech: verb
  senses:
    - tirer dehors, extraire
- headword: ῥοῖζος
  rank: 7055
  partOfSpeech: noun
  gender: masculine
  principalParts: ῥοίζου
  senses:
    - sifflement
    - élan
- headword: εὐανθής
  rank: 7056
  partOfSpeech: adjective
  principalParts: εὐανθές
  senses:
    - fleuri
    - aux couleurs vives
- headword: προσβαίνω
  rank: 7057
  partOfSpeech: verb
  senses:
    - s'approcher, gravir
- headword: ἐποπτεύω
  rank: 7058
  partOfSpeech: verb
  senses:
    - observer, surveiller
    - être initié au plus haut degré des mystères
- headword: ἀρωγός
  rank: 7059
  partOfSpeech: adjective
  principalParts: ἀρωγόν
  senses:
    - secourable
- headword: προσφυής
  rank: 7060
  partOfSpeech: adjective
  principalParts: προσφυές
  senses:
    - attaché naturellement
    - approprié
- headword: φράτρα
  rank: 7061
  partOfSpeech: noun
  gender: feminine
  principalParts: φράτρας
  senses:
    - phratrie, clan
    - curie (à Rome)
- headword: ἀμείλιχος
  rank: 7062
  partOfSpeech: adjective
  principalParts: ἀμείλιχον
  senses:
    - implacable
- headword: ἀναθρῴσκω
  rank: 7063
  partOfSpeech: verb
  senses:
    - bondir, rebondir
- headword: ἐπαλλάσσω
  rank: 7064
  partOfSpeech: verb
  senses:
    - entrecroiser, faire alterner
- headword: ὄμβριος
  rank: 7066
  partOfSpeech: adjective
  principalParts: ὄμβριον
  senses:
    - de pluie
- headword: ἄελπτος
  rank: 7069
  partOfSpeech: adjective
  principalParts: ἄελπτον
  senses:
    - inespéré, inattendu
- headword: ὑποτέμνω
  rank: 7070
  partOfSpeech: verb
  senses:
    - couper par-dessous
    - intercepter
- headword: λῆμα
  rank: 7072
  partOfSpeech: noun
  gender: neuter
  principalParts: λήματος
  senses:
    - résolution, courage
    - audace
- headword: προδείκνυμι
  rank: 7074
  partOfSpeech: verb
  senses:
    - montrer d'avance
- headword: ἀρχικός
  rank: 7075
  partOfSpeech: adjective
  principalParts: ἀρχική, ἀρχικόν
  senses:
    - apte à commander
    - qui concerne le pouvoir
- headword: ὀχληρός
  rank: 7078
  partOfSpeech: adjective
  principalParts: ὀχληρά, ὀχληρόν
  senses:
    - importun, gênant
- headword: προπύλαιος
  rank: 7080
  partOfSpeech: adjective
  principalParts: προπύλαιον
  senses:
    - situé devant la porte
  descendants: [propylée]
- headword: ἱππασία
  rank: 7081
  partOfSpeech: noun
  gender: feminine
  principalParts: ἱππασίας
  senses:
    - équitation, course à cheval
- headword: εὔχροος
  rank: 7083
  partOfSpeech: adjective
  principalParts: εὔχροον
  senses:
    - au beau teint, bien coloré
- headword: ψιμύθιον
  rank: 7085
  partOfSpeech: noun
  gender: neuter
  principalParts: ψιμυθίου
  senses:
    - céruse, fard blanc
- headword: ἀκρότης
  rank: 7086
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀκρότητος
  senses:
    - extrémité, sommet
    - perfection
- headword: ἄχροος
  rank: 7087
  partOfSpeech: adjective
  principalParts: ἄχροον
  senses:
    - incolore, pâle
- headword: λαπαρός
  rank: 7088
  partOfSpeech: adjective
  principalParts: λαπαρά, λαπαρόν
  senses:
    - mou, relâché
- headword: ἀναθερμαίνω
  rank: 7089
  partOfSpeech: verb
  senses:
    - réchauffer
- headword: ὄσπριον
  rank: 7091
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀσπρίου
  senses:
    - légume sec
- headword: τρῶσις
  rank: 7092
  partOfSpeech: noun
  gender: feminine
  principalParts: τρώσεως
  senses:
    - blessure
- headword: μῆνιγξ
  rank: 7093
  partOfSpeech: noun
  gender: feminine
  principalParts: μήνιγγος
  morphology: { corpusLemma: μήνιγξ }
  senses:
    - membrane, méninge
  descendants: [méninge, méningite]
- headword: νεφριτικός
  rank: 7094
  partOfSpeech: adjective
  principalParts: νεφριτική, νεφριτικόν
  senses:
    - malade des reins
  descendants: [néphrétique]
- headword: περιψύχω
  rank: 7095
  partOfSpeech: verb
  senses:
    - refroidir tout autour
- headword: ἐπιληπτικός
  rank: 7096
  partOfSpeech: adjective
  principalParts: ἐπιληπτική, ἐπιληπτικόν
  senses:
    - épileptique
  descendants: [épileptique]
- headword: ἄσηπτος
  rank: 7097
  partOfSpeech: adjective
  principalParts: ἄσηπτον
  senses:
    - imputrescible
  descendants: [aseptique]
- headword: ὕσσωπος
  rank: 7098
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑσσώπου
  senses:
    - hysope
  descendants: [hysope]
- headword: ἀσωτία
  rank: 7100
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσωτίας
  senses:
    - prodigalité, vie déréglée
- headword: διαβιβάζω
  rank: 7101
  partOfSpeech: verb
  senses:
    - faire traverser
- headword: προπέτεια
  rank: 7102
  partOfSpeech: noun
  gender: feminine
  principalParts: προπετείας
  senses:
    - précipitation, témérité
- headword: ἐπαντλέω
  rank: 7103
  partOfSpeech: verb
  senses:
    - verser sur, arroser
- headword: ἀνδρίζομαι
  rank: 7104
  partOfSpeech: verb
  morphology: { corpusLemma: ἀνδρίζω }
  senses:
    - se conduire en homme, être courageux
- headword: διπλασίων
  rank: 7107
  partOfSpeech: adjective
  principalParts: διπλάσιον
  senses:
    - double
- headword: τροχίσκος
  rank: 7110
  partOfSpeech: noun
  gender: masculine
  principalParts: τροχίσκου
  morphology: { corpusLemma: τρόχισκος }
  senses:
    - pastille
    - petite roue
  descendants: [trochisque]
- headword: πίεσις
  rank: 7111
  partOfSpeech: noun
  gender: feminine
  principalParts: πιέσεως
  senses:
    - pression, compression
- headword: ἡμίφωνος
  rank: 7112
  partOfSpeech: adjective
  principalParts: ἡμίφωνον
  senses:
    - à demi sonore
    - semi-voyelle (au neutre)
- headword: κανόνιον
  rank: 7113
  partOfSpeech: noun
  gender: neuter
  principalParts: κανονίου
  senses:
    - petite règle
    - table de calcul
- headword: πληθυντικός
  rank: 7114
  partOfSpeech: adjective
  principalParts: πληθυντική, πληθυντικόν
  senses:
    - pluriel
- headword: λῃστήριον
  rank: 7115
  partOfSpeech: noun
  gender: neuter
  principalParts: λῃστηρίου
  senses:
    - bande de brigands
    - repaire de brigands
- headword: ἐνδιάθετος
  rank: 7116
  partOfSpeech: adjective
  principalParts: ἐνδιάθετον
  senses:
    - intérieur, qui réside dans l'esprit
- headword: πολλαχόθι
  rank: 7117
  partOfSpeech: adverb
  senses:
    - en beaucoup d'endroits
- headword: πατέομαι
  rank: 7121
  partOfSpeech: verb
  senses:
    - manger, goûter
- headword: μενοινάω
  rank: 7122
  partOfSpeech: verb
  senses:
    - désirer vivement, méditer
- headword: καίνυμαι
  rank: 7123
  partOfSpeech: verb
  senses:
    - surpasser, exceller
- headword: πολύχρυσος
  rank: 7124
  partOfSpeech: adjective
  principalParts: πολύχρυσον
  senses:
    - riche en or
- headword: ἠερόεις
  rank: 7126
  partOfSpeech: adjective
  principalParts: ἠερόεσσα, ἠερόεν
  senses:
    - brumeux, sombre
- headword: ποτάομαι
  rank: 7127
  partOfSpeech: verb
  senses:
    - voler, voltiger
- headword: λιγυρός
  rank: 7128
  partOfSpeech: adjective
  principalParts: λιγυρά, λιγυρόν
  senses:
    - sonore, mélodieux
- headword: φοίνιος
  rank: 7129
  partOfSpeech: adjective
  principalParts: φοινία, φοίνιον
  senses:
    - sanglant, rouge sang
- headword: λαμπτήρ
  rank: 7130
  partOfSpeech: noun
  gender: masculine
  principalParts: λαμπτῆρος
  senses:
    - flambeau, lanterne
  descendants: [lanterne]
- headword: ὄνησις
  rank: 7131
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀνήσεως
  senses:
    - profit, avantage
- headword: υἱωνός
  rank: 7132
  partOfSpeech: noun
  gender: masculine
  principalParts: υἱωνοῦ
  senses:
    - petit-fils
- headword: εὔζωνος
  rank: 7134
  partOfSpeech: adjective
  principalParts: εὔζωνον
  senses:
    - à la belle ceinture
    - alerte, légèrement équipé
  descendants: [evzone]
- headword: κραδαίνω
  rank: 7136
  partOfSpeech: verb
  senses:
    - brandir, secouer
- headword: ἀλογέω
  rank: 7137
  partOfSpeech: verb
  senses:
    - ne pas tenir compte de
- headword: ὀχλέω
  rank: 7138
  partOfSpeech: verb
  senses:
    - importuner, troubler
- headword: θοίνη
  rank: 7139
  partOfSpeech: noun
  gender: feminine
  principalParts: θοίνης
  senses:
    - festin, repas
- headword: οἰκτίζω
  rank: 7141
  partOfSpeech: verb
  senses:
    - plaindre
    - se lamenter (au moyen)
- headword: εὔσημος
  rank: 7142
  partOfSpeech: adjective
  principalParts: εὔσημον
  senses:
    - clair, facile à reconnaître
    - de bon augure
- headword: ἴυγξ
  rank: 7143
  partOfSpeech: noun
  gender: feminine
  principalParts: ἴυγγος
  senses:
    - torcol (oiseau)
    - charme magique
- headword: διαΐσσω
  rank: 7144
  partOfSpeech: verb
  morphology: { corpusLemma: διαίσσω }
  senses:
    - s'élancer à travers
- headword: μεθαρμόζω
  rank: 7145
  partOfSpeech: verb
  senses:
    - ajuster autrement, changer
- headword: λιγνύς
  rank: 7147
  partOfSpeech: noun
  gender: feminine
  principalParts: λιγνύος
  senses:
    - fumée épaisse, suie
- headword: πλεκτάνη
  rank: 7148
  partOfSpeech: noun
  gender: feminine
  principalParts: πλεκτάνης
  senses:
    - tentacule
    - repli, spirale
- headword: ἐπήκοος
  rank: 7149
  partOfSpeech: adjective
  principalParts: ἐπήκοον
  senses:
    - qui écoute, qui exauce
    - à portée de voix
- headword: σκυτάλη
  rank: 7150
  partOfSpeech: noun
  gender: feminine
  principalParts: σκυτάλης
  senses:
    - bâton
    - message chiffré des Spartiates
  descendants: [scytale]
- headword: ἐμπήγνυμι
  rank: 7151
  partOfSpeech: verb
  senses:
    - enfoncer, planter dans
- headword: πρόσοψις
  rank: 7152
  partOfSpeech: noun
  gender: feminine
  principalParts: προσόψεως
  senses:
    - aspect, vue
- headword: ἀνόνητος
  rank: 7153
  partOfSpeech: adjective
  principalParts: ἀνόνητον
  senses:
    - inutile, sans profit
- headword: ὑπερφέρω
  rank: 7154
  partOfSpeech: verb
  senses:
    - porter par-dessus
    - surpasser
