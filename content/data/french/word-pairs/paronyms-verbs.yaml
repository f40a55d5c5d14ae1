- minLevel: 4
  sentences:
    infliger: L'arbitre va _ un carton au joueur.
    affliger: Cette triste nouvelle va _ toute la famille.
  explanation: Infliger, c'est imposer une peine ; affliger, c'est attrister.
- minLevel: 3
  sentences:
    infecter: Des microbes peuvent _ la plaie.
    infester: Les pirates venaient _ ces mers.
  explanation: Infecter, c'est contaminer ; infester, c'est envahir en nombre.
- minLevel: 4
  sentences:
    éluder: Gêné, le ministre tente d'_ la question en changeant de sujet.
    élucider: Le détective a fini par _ le mystère.
  explanation: Éluder, c'est esquiver ; élucider, c'est rendre clair.
- minLevel: 4
  sentences:
    enduire: Il faut _ le moule de beurre.
    induire: Ce panneau risque de vous _ en erreur.
  explanation: Enduire, c'est recouvrir ; induire, c'est conduire à.
- minLevel: 4
  sentences:
    inculper: Le juge va l'_ de vol.
    inculquer: Ses parents ont su lui _ la politesse.
  explanation: Inculper, c'est accuser officiellement ; inculquer, c'est enseigner durablement.
- minLevel: 4
  sentences:
    recouvrer: Grâce à l'opération, il va _ la vue.
    recouvrir: La neige va _ les toits.
  explanation: Recouvrer, c'est retrouver ; recouvrir, c'est couvrir entièrement.
- minLevel: 4
  sentences:
    perpétrer: Le bandit s'apprêtait à _ un nouveau cambriolage.
    perpétuer: Le village tient à _ cette tradition.
  explanation: Perpétrer, c'est commettre ; perpétuer, c'est faire durer.
- minLevel: 4
  sentences:
    prescrire: Le médecin va lui _ un sirop pour calmer sa toux.
    proscrire: Il faut _ le tabac, qui ruine la santé.
  explanation: Prescrire, c'est ordonner ; proscrire, c'est interdire.
- minLevel: 3
  sentences:
    émerger: À marée basse, on voit le rocher _ de l'eau.
    immerger: Il faut _ le câble au fond de la mer.
  explanation: Émerger, c'est sortir de l'eau ; immerger, c'est y plonger.
- minLevel: 3
  sentences:
    consommer: Ce yaourt est à _ avant lundi.
    consumer: L'incendie a fini de _ la charpente.
  explanation: Consommer, c'est utiliser ou manger ; consumer, c'est détruire par le feu.
- minLevel: 4
  sentences:
    exaucer: Le génie promet d'_ trois vœux.
    exhausser: Il faut _ la digue d'un mètre.
  explanation: Exaucer, c'est satisfaire une demande ; exhausser, c'est surélever.
- minLevel: 5
  sentences:
    agonir: Furieux, il se mit à l'_ d'injures.
    agoniser: Mortellement blessé, le cerf va _ toute la nuit.
  explanation: Agonir, c'est accabler d'injures ; agoniser, c'est être près de mourir.
- minLevel: 5
  sentences:
    abjurer: Henri IV dut _ le protestantisme.
    adjurer: Je viens vous _ de dire la vérité.
  explanation: Abjurer, c'est renier une foi ; adjurer, c'est supplier.
- minLevel: 5
  sentences:
    abroger: Le Parlement va _ cette loi dépassée.
    abréger: L'heure tourne, je vais _ mon discours.
  explanation: Abroger, c'est annuler un texte ; abréger, c'est raccourcir.
- minLevel: 3
  sentences:
    colorer: Le froid vient _ ses joues de rose.
    colorier: L'enfant prend ses feutres pour _ son album.
  explanation: Colorer, c'est donner une teinte ; colorier, c'est remplir un dessin de couleurs.
- minLevel: 3
  sentences:
    éclaircir: L'enquête doit _ ce mystère.
    éblouir: Baisse tes phares pour ne pas _ les conducteurs.
  explanation: Éclaircir, c'est rendre clair ; éblouir, c'est aveugler de lumière.
- minLevel: 3
  sentences:
    effleurer: L'hirondelle vient _ l'eau du bout de l'aile.
    affleurer: Sous la terre mince, on voit la roche _.
  explanation: Effleurer, c'est toucher à peine ; affleurer, c'est apparaître à la surface.
- minLevel: 4
  sentences:
    évoquer: Les deux amis aiment _ leurs souvenirs.
    invoquer: Le prêtre lève les bras pour _ l'aide des dieux.
  explanation: Évoquer, c'est rappeler ; invoquer, c'est appeler à son secours.
- minLevel: 3
  sentences:
    expirer: Ton passeport va _ le mois prochain.
    inspirer: Ce paysage pourrait _ un poète.
  explanation: Expirer, c'est souffler ou prendre fin ; inspirer, c'est aspirer l'air ou donner des idées.
- minLevel: 4
  sentences:
    contacter: Vous pouvez me _ par téléphone.
    contracter: On peut _ cette maladie en buvant de l'eau sale.
  explanation: Contacter, c'est joindre quelqu'un ; contracter, c'est attraper ou resserrer.
- minLevel: 4
  sentences:
    décerner: Le jury va lui _ le premier prix.
    discerner: Il est difficile de _ le vrai du faux.
  explanation: Décerner, c'est attribuer ; discerner, c'est distinguer.
- minLevel: 4
  sentences:
    déchiffrer: Champollion a su _ les hiéroglyphes.
    défricher: Les moines ont dû _ la forêt pour cultiver.
  explanation: Déchiffrer, c'est parvenir à lire ; défricher, c'est rendre une terre cultivable.
- minLevel: 5
  sentences:
    déférer: La police va _ le suspect au parquet.
    différer: La grève nous oblige à _ notre départ de deux jours.
  explanation: Déférer, c'est traduire en justice ; différer, c'est remettre à plus tard.
- minLevel: 5
  sentences:
    dédicacer: L'auteur sort son stylo pour _ mon exemplaire.
    dédier: Elle a choisi de _ sa vie aux malades.
  explanation: Dédicacer, c'est signer un exemplaire ; dédier, c'est consacrer ou offrir en hommage.
- minLevel: 4
  sentences:
    esquisser: Le peintre commence par _ le portrait au crayon.
    esquiver: Le boxeur se baisse pour _ le coup de son adversaire.
  explanation: Esquisser, c'est ébaucher ; esquiver, c'est éviter.
- minLevel: 5
  sentences:
    épancher: Il a besoin d'_ son cœur auprès d'un ami.
    étancher: Un verre d'eau suffit à _ sa soif.
  explanation: Épancher, c'est déverser ; étancher, c'est arrêter un écoulement ou apaiser la soif.
- minLevel: 4
  sentences:
    habiliter: Seul le maire peut _ un agent à signer cet acte.
    habituer: Il faut peu à peu _ ses yeux à l'obscurité.
  explanation: Habiliter, c'est autoriser légalement ; habituer, c'est accoutumer.
- minLevel: 4
  sentences:
    rabattre: Il faut _ le couvercle de la boîte.
    rebattre: Cesse de me _ les oreilles de cette histoire.
  explanation: Rabattre, c'est abaisser ; rebattre les oreilles, c'est répéter à l'excès.
- minLevel: 4
  sentences:
    simuler: Pour rester au lit, il va _ une migraine.
    stimuler: La marche au grand air va _ ton appétit.
  explanation: Simuler, c'est feindre ; stimuler, c'est exciter.
- minLevel: 5
  sentences:
    subvenir: Elle travaille pour _ aux besoins des siens.
    survenir: Une panne peut _ à tout moment.
  explanation: Subvenir, c'est pourvoir ; survenir, c'est arriver à l'improviste.
- minLevel: 5
  sentences:
    suborner: L'accusé a tenté de _ un témoin en le payant.
    subordonner: La banque veut _ son prêt à une garantie.
  explanation: Suborner, c'est corrompre ; subordonner, c'est faire dépendre.
- minLevel: 5
  sentences:
    infirmer: Ce résultat contraire vient _ notre hypothèse, qu'il faut abandonner.
    confirmer: Ce résultat attendu vient _ notre hypothèse, désormais sûre.
  explanation: Infirmer, c'est démentir ; confirmer, c'est rendre plus certain.
- minLevel: 3
  sentences:
    hiberner: La marmotte s'endort pour _ six mois.
    hiverner: Le voilier va _ au port jusqu'en mars.
  explanation: Hiberner, c'est passer l'hiver engourdi ; hiverner, c'est le passer à l'abri.
- minLevel: 6
  sentences:
    résilier: Je souhaite _ mon abonnement.
    résigner: Il a dû se _ à partir.
  explanation: Résilier, c'est mettre fin à un contrat ; se résigner, c'est accepter à regret.
- minLevel: 6
  sentences:
    collationner: Le copiste doit _ les deux manuscrits ligne à ligne.
    collectionner: Enfant, il aimait _ les timbres.
  explanation: Collationner, c'est comparer des textes ; collectionner, c'est réunir des objets.
