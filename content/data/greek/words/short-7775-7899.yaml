- headword: σφαγιάζομαι
  rank: 7775
  partOfSpeech: verb
  senses:
    - immoler une victime
- headword: ἐρέω
  rank: 7776
  partOfSpeech: verb
  senses:
    - "dire (futur ionien : je dirai)"
    - interroger (homonyme)
- headword: ἀνεπιστήμων
  rank: 7777
  partOfSpeech: adjective
  principalParts: ἀνεπιστῆμον
  senses:
    - ignorant, incompétent
- headword: δαῦκος
  rank: 7778
  partOfSpeech: noun
  gender: masculine
  principalParts: δαύκου
  senses:
    - carotte sauvage
- headword: κατόρθωσις
  rank: 7779
  partOfSpeech: noun
  gender: feminine
  principalParts: κατορθώσεως
  senses:
    - réussite
    - redressement
- headword: πηχυαῖος
  rank: 7780
  partOfSpeech: adjective
  principalParts: πηχυαία, πηχυαῖον
  senses:
    - long d'une coudée
- headword: κατάσσω
  rank: 7781
  partOfSpeech: verb
  senses:
    - briser (forme tardive de κατάγνυμι)
- headword: ὑπέκκαυμα
  rank: 7782
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑπεκκαύματος
  senses:
    - combustible
    - stimulant
- headword: καχεξία
  rank: 7783
  partOfSpeech: noun
  gender: feminine
  principalParts: καχεξίας
  senses:
    - mauvais état de santé
  descendants: [cachexie]
- headword: ὀστώδης
  rank: 7784
  partOfSpeech: adjective
  principalParts: ὀστῶδες
  senses:
    - osseux
- headword: οἰνόμελι
  rank: 7785
  partOfSpeech: noun
  gender: neuter
  principalParts: οἰνομέλιτος
  senses:
    - vin miellé
- headword: ἄτμητος
  rank: 7786
  partOfSpeech: adjective
  principalParts: ἄτμητον
  senses:
    - non coupé
    - indivisible
- headword: καρδάμωμον
  rank: 7787
  partOfSpeech: noun
  gender: neuter
  principalParts: καρδαμώμου
  senses:
    - cardamome
  descendants: [cardamome]
- headword: ὀποβάλσαμον
  rank: 7788
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀποβαλσάμου
  senses:
    - suc du baumier, baume
- headword: διασύρω
  rank: 7792
  partOfSpeech: verb
  senses:
    - dénigrer, ridiculiser
- headword: συμπολιτεύω
  rank: 7793
  partOfSpeech: verb
  senses:
    - être concitoyen
- headword: διακινδυνεύω
  rank: 7794
  partOfSpeech: verb
  senses:
    - courir un risque
- headword: φεῖ
  rank: 7795
  partOfSpeech: noun
  gender: neuter
  senses:
    - phi (nom de la lettre φ)
- headword: ἐκτίκτω
  rank: 7796
  partOfSpeech: verb
  senses:
    - mettre au monde, pondre
- headword: εὐάλωτος
  rank: 7797
  partOfSpeech: adjective
  principalParts: εὐάλωτον
  senses:
    - facile à prendre
- headword: παραθαρσύνω
  rank: 7798
  partOfSpeech: verb
  senses:
    - encourager
- headword: πεδινός
  rank: 7799
  partOfSpeech: adjective
  principalParts: πεδινή, πεδινόν
  senses:
    - plat, de plaine
- headword: ποσαχῶς
  rank: 7800
  partOfSpeech: adverb
  senses:
    - de combien de manières ?
- headword: συναισθάνομαι
  rank: 7801
  partOfSpeech: verb
  senses:
    - percevoir en même temps, avoir conscience de
- headword: ὀγδοάς
  rank: 7804
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀγδοάδος
  senses:
    - groupe de huit, nombre huit
  descendants: [ogdoade]
- headword: ἀσχάλλω
  rank: 7807
  partOfSpeech: verb
  senses:
    - s'irriter, s'affliger
- headword: κῶας
  rank: 7808
  partOfSpeech: noun
  gender: neuter
  senses:
    - toison
- headword: ἄνευθε
  rank: 7810
  partOfSpeech: adverb
  senses:
    - sans
    - loin de
- headword: προχοή
  rank: 7811
  partOfSpeech: noun
  gender: feminine
  principalParts: προχοῆς
  senses:
    - embouchure
- headword: ἀντιάζω
  rank: 7812
  partOfSpeech: verb
  senses:
    - aller à la rencontre de
    - supplier
- headword: ἀίδηλος
  rank: 7813
  partOfSpeech: adjective
  principalParts: ἀίδηλον
  senses:
    - destructeur
    - invisible
- headword: λωφάω
  rank: 7814
  partOfSpeech: verb
  senses:
    - se calmer, cesser
    - soulager
- headword: μονόω
  rank: 7817
  partOfSpeech: verb
  senses:
    - isoler, laisser seul
- headword: συνθέω
  rank: 7819
  partOfSpeech: verb
  senses:
    - courir ensemble, accourir
- headword: ἀντάξιος
  rank: 7822
  partOfSpeech: adjective
  principalParts: ἀνταξία, ἀντάξιον
  senses:
    - de même valeur
- headword: δυσηχής
  rank: 7823
  partOfSpeech: adjective
  principalParts: δυσηχές
  senses:
    - au bruit sinistre
- headword: δεσμεύω
  rank: 7826
  partOfSpeech: verb
  senses:
    - lier, enchaîner
- headword: ἐπιφωνέω
  rank: 7827
  partOfSpeech: verb
  senses:
    - s'écrier, ajouter une remarque
  descendants: [épiphonème]
- headword: μελεδαίνω
  rank: 7828
  partOfSpeech: verb
  senses:
    - se soucier de
    - soigner
- headword: οἴ
  rank: 7829
  partOfSpeech: interjection
  senses:
    - hélas !, aïe !
- headword: ἀκόρεστος
  rank: 7830
  partOfSpeech: adjective
  principalParts: ἀκόρεστον
  senses:
    - insatiable
- headword: μογερός
  rank: 7831
  partOfSpeech: adjective
  principalParts: μογερά, μογερόν
  senses:
    - malheureux
    - pénible
- headword: ἐκρίπτω
  rank: 7832
  partOfSpeech: verb
  senses:
    - jeter dehors
- headword: προσστέλλω
  rank: 7833
  partOfSpeech: verb
  senses:
    - serrer contre, ajuster
- headword: πρεπόντως
  rank: 7835
  partOfSpeech: adverb
  senses:
    - convenablement
- headword: ποδήρης
  rank: 7836
  partOfSpeech: adjective
  principalParts: ποδῆρες
  senses:
    - qui descend jusqu'aux pieds
- headword: δέσμιος
  rank: 7837
  partOfSpeech: adjective
  principalParts: δέσμιον
  senses:
    - enchaîné, prisonnier
- headword: ἀνατροπή
  rank: 7838
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνατροπῆς
  senses:
    - renversement, ruine
    - réfutation
- headword: προμανθάνω
  rank: 7839
  partOfSpeech: verb
  senses:
    - apprendre d'avance
- headword: οἰκτιρμός
  rank: 7840
  partOfSpeech: noun
  gender: masculine
  principalParts: οἰκτιρμοῦ
  senses:
    - pitié, compassion
- headword: βαλλάντιον
  rank: 7841
  partOfSpeech: noun
  gender: neuter
  principalParts: βαλλαντίου
  senses:
    - bourse
- headword: ἀλαλαγμός
  rank: 7842
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀλαλαγμοῦ
  senses:
    - cri de guerre, clameur
- headword: κλοιός
  rank: 7843
  partOfSpeech: noun
  gender: masculine
  principalParts: κλοιοῦ
  senses:
    - collier, carcan
- headword: νικητήριος
  rank: 7844
  partOfSpeech: adjective
  principalParts: νικητηρία, νικητήριον
  senses:
    - de la victoire
    - prix de la victoire (au neutre)
- headword: ἀδόκιμος
  rank: 7847
  partOfSpeech: adjective
  principalParts: ἀδόκιμον
  senses:
    - de mauvais aloi, sans valeur
- headword: κατακαλύπτω
  rank: 7848
  partOfSpeech: verb
  senses:
    - couvrir, voiler
- headword: ἐντάφιος
  rank: 7849
  partOfSpeech: adjective
  principalParts: ἐντάφιον
  senses:
    - funéraire
    - linceul (au neutre)
- headword: ὑπόσπονδος
  rank: 7850
  partOfSpeech: adjective
  principalParts: ὑπόσπονδον
  senses:
    - protégé par une trêve
- headword: παιδαγωγία
  rank: 7851
  partOfSpeech: noun
  gender: feminine
  principalParts: παιδαγωγίας
  senses:
    - éducation des enfants
  descendants: [pédagogie]
- headword: φιλάργυρος
  rank: 7853
  partOfSpeech: adjective
  principalParts: φιλάργυρον
  senses:
    - avare, qui aime l'argent
- headword: ἐπιχαίρω
  rank: 7854
  partOfSpeech: verb
  senses:
    - se réjouir (surtout du malheur d'autrui)
- headword: ὑπουργία
  rank: 7855
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπουργίας
  senses:
    - service, assistance
- headword: ἐπίτιμος
  rank: 7856
  partOfSpeech: adjective
  principalParts: ἐπίτιμον
  senses:
    - qui jouit de ses droits civiques
- headword: ἀπαγωγή
  rank: 7857
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπαγωγῆς
  senses:
    - action d'emmener, arrestation
    - réduction (en logique)
  descendants: [apagogie]
- headword: φυλέτης
  rank: 7858
  partOfSpeech: noun
  gender: masculine
  principalParts: φυλέτου
  senses:
    - membre de la même tribu
- headword: σίτησις
  rank: 7859
  partOfSpeech: noun
  gender: feminine
  principalParts: σιτήσεως
  senses:
    - nourriture
    - repas aux frais de l'État
- headword: τερατώδης
  rank: 7861
  partOfSpeech: adjective
  principalParts: τερατῶδες
  senses:
    - prodigieux, monstrueux
- headword: ῥαφανίς
  rank: 7862
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥαφανῖδος
  senses:
    - radis
- headword: διαδύνω
  rank: 7864
  partOfSpeech: verb
  senses:
    - se glisser à travers
- headword: ἀνακρούω
  rank: 7865
  partOfSpeech: verb
  senses:
    - repousser, faire reculer
    - préluder (au moyen)
  descendants: [anacrouse]
- headword: ἀνοικοδομέω
  rank: 7866
  partOfSpeech: verb
  senses:
    - rebâtir
    - construire
- headword: ψυχαγωγέω
  rank: 7867
  partOfSpeech: verb
  senses:
    - charmer, captiver
    - évoquer les morts
- headword: ἰαμβεῖος
  rank: 7868
  partOfSpeech: adjective
  principalParts: ἰαμβεῖον
  senses:
    - iambique
- headword: παίγνιον
  rank: 7869
  partOfSpeech: noun
  gender: neuter
  principalParts: παιγνίου
  senses:
    - jouet
    - poème léger
- headword: εὔπνοος
  rank: 7870
  partOfSpeech: adjective
  principalParts: εὔπνοον
  senses:
    - qui respire bien
    - bien aéré
- headword: ἀναβήσσω
  rank: 7871
  partOfSpeech: verb
  senses:
    - rejeter en toussant
- headword: ἀπόληψις
  rank: 7872
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπολήψεως
  senses:
    - interception, blocage
    - recouvrement
- headword: διανίσταμαι
  rank: 7873
  partOfSpeech: verb
  senses:
    - se lever, se dresser
- headword: ἀνυπέρβλητος
  rank: 7874
  partOfSpeech: adjective
  principalParts: ἀνυπέρβλητον
  senses:
    - insurpassable
- headword: σταῖς
  rank: 7875
  partOfSpeech: noun
  gender: neuter
  principalParts: σταιτός
  senses:
    - pâte de farine
- headword: σφακελίζω
  rank: 7876
  partOfSpeech: verb
  senses:
    - se gangrener
- headword: ἀπεναντίον
  rank: 7878
  partOfSpeech: adverb
  senses:
    - en face, à l'opposé
- headword: κυνάγχη
  rank: 7879
  partOfSpeech: noun
  gender: feminine
  principalParts: κυνάγχης
  senses:
    - angine
  descendants: [esquinancie]
- headword: καθαίρεσις
  rank: 7880
  partOfSpeech: noun
  gender: feminine
  principalParts: καθαιρέσεως
  senses:
    - destruction, renversement
- headword: ἐπίπλασμα
  rank: 7881
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιπλάσματος
  senses:
    - emplâtre
- headword: κατάπτωσις
  rank: 7882
  partOfSpeech: noun
  gender: feminine
  principalParts: καταπτώσεως
  senses:
    - chute, effondrement
- headword: πτύσις
  rank: 7883
  partOfSpeech: noun
  gender: feminine
  principalParts: πτύσεως
  senses:
    - crachement
  descendants: [hémoptysie]
- headword: συσπάω
  rank: 7884
  partOfSpeech: verb
  senses:
    - contracter, resserrer
- headword: δυσωδία
  rank: 7885
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσωδίας
  senses:
    - puanteur
- headword: διικνέομαι
  rank: 7886
  partOfSpeech: verb
  senses:
    - pénétrer, parvenir à travers
    - raconter
- headword: σαρκοειδής
  rank: 7887
  partOfSpeech: adjective
  principalParts: σαρκοειδές
  senses:
    - semblable à la chair
  descendants: [sarcoïde]
- headword: εἱλέω
  rank: 7888
  partOfSpeech: verb
  senses:
    - enrouler, faire tourner
    - serrer
- headword: ἐξίτηλος
  rank: 7889
  partOfSpeech: adjective
  principalParts: ἐξίτηλον
  senses:
    - qui s'efface, affaibli
- headword: σκληρία
  rank: 7891
  partOfSpeech: noun
  gender: feminine
  principalParts: σκληρίας
  senses:
    - dureté, induration
- headword: νεανιεύομαι
  rank: 7893
  partOfSpeech: verb
  senses:
    - agir en jeune homme, fanfaronner
- headword: ζηλοτυπέω
  rank: 7894
  partOfSpeech: verb
  senses:
    - être jaloux
- headword: μεγαλαυχία
  rank: 7895
  partOfSpeech: noun
  gender: feminine
  principalParts: μεγαλαυχίας
  senses:
    - vantardise, orgueil
- headword: ἀπᾴδω
  rank: 7896
  partOfSpeech: verb
  senses:
    - chanter faux
    - être en désaccord
- headword: ἀθέατος
  rank: 7898
  partOfSpeech: adjective
  principalParts: ἀθέατον
  senses:
    - invisible
    - qui ne voit pas
- headword: οὐραγός
  rank: 7899
  partOfSpeech: noun
  gender: masculine
  principalParts: οὐραγοῦ
  senses:
    - chef de l'arrière-garde, serre-file
